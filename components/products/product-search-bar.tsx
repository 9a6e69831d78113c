import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyboardScanner } from '@/components/scanner/keyboard-scanner';
import { ScanButton } from '@/components/scanner/scan-button';
import { SearchInput } from '@/components/ui/input';
import { Column, Row } from '@/components/ui/layout';
import { isRetailBarcode, normalizeScannedCode } from '@/domain/barcode';

type ProductSearchBarProps = {
  value: string;
  onChange: (search: string) => void;
  onScan?: (code: string) => void;
};

/** Without `onScan`, a scanned code becomes the search. */
export function ProductSearchBar({ value, onChange, onScan = onChange }: ProductSearchBarProps): ReactNode {
  const { t } = useTranslation();

  /** A keyboard scanner types into the search field while that has the focus. */
  function handleSubmit(text: string): void {
    const code = normalizeScannedCode(text);
    if (!isRetailBarcode(code)) return;
    onChange('');
    onScan(code);
  }

  return (
    <Row>
      <KeyboardScanner onScan={onScan} />
      <Column isFlexible>
        <SearchInput label={t('products.search')} value={value} onChange={onChange} onSubmit={handleSubmit} />
      </Column>
      <ScanButton variant="tinted" onScan={onScan} />
    </Row>
  );
}
