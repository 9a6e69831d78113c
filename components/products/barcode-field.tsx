import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '@/components/forms/field';
import { TextField } from '@/components/forms/text-field';
import { ScanButton } from '@/components/scanner/scan-button';

export function BarcodeField(): ReactNode {
  const { t } = useTranslation();
  const { setValue } = useFormField<string>('barcode');
  return (
    <TextField
      name="barcode"
      label={t('products.barcode')}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={<ScanButton onScan={setValue} />}
    />
  );
}
