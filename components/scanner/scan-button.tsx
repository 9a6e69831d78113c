import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScannerSheet } from '@/components/scanner/scanner-sheet';
import { IconButton, type IconButtonProps } from '@/components/ui/button';

export function ScanButton({
  onScan,
  variant,
}: Pick<IconButtonProps, 'variant'> & { onScan: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleScan(code: string): void {
    setIsOpen(false);
    onScan(code);
  }

  return (
    <>
      <IconButton
        icon="barcode-scan"
        label={t('scanner.title')}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScannerSheet onScan={handleScan} onClose={() => setIsOpen(false)} />}
    </>
  );
}
