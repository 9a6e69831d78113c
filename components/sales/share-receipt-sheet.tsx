import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/chips';
import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useSettingsUpdate } from '@/hooks/use-settings-update';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { ROLL_WIDTHS_MM, type DocumentBlock } from '@/lib/documents/print-document';
import { renderText } from '@/lib/documents/render-text';
import { useCapabilities } from '@/providers/capabilities-provider';
import { useDeviceSettings } from '@/providers/device-provider';

const WIDTH_OPTIONS = ROLL_WIDTHS_MM.map((value) => ({ value, label: `${value} mm` }));

type ShareReceiptSheetProps = { title: string; blocks: DocumentBlock[]; onClose: () => void };

export function ShareReceiptSheet({ title, blocks, onClose }: ShareReceiptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { documents } = useCapabilities();
  const { rollWidthMm } = useDeviceSettings();
  const updateSettings = useSettingsUpdate();
  const shareText = useTextSharing();
  const pdfSharing = useAction(
    () => documents.sharePdf({ title, blocks, paper: 80 }),
    t('receipt.shareFailed'),
  );
  const printing = useAction(
    () => documents.printDocument({ title, blocks, paper: rollWidthMm }),
    t('receipt.printFailed'),
  );

  return (
    <Sheet title={t('receipt.shareTitle')} onClose={onClose}>
      <LinkRow
        badge={{ icon: 'message-text', hue: 'green' }}
        title={t('receipt.shareText')}
        detail={t('receipt.shareTextHint')}
        onPress={() => shareText(renderText(blocks))}
      />
      <LinkRow
        badge={{ icon: 'file-pdf-box', hue: 'red' }}
        title={t('receipt.sharePdf')}
        detail={pdfSharing.isRunning ? t('common.preparing') : t('receipt.sharePdfHint')}
        onPress={pdfSharing.run}
      />
      <LinkRow
        badge={{ icon: 'printer', hue: 'blue' }}
        title={t('receipt.print')}
        detail={t('receipt.printHint', { width: rollWidthMm })}
        onPress={printing.run}
      />
      <ChoiceChips
        label={t('receipt.paperWidth')}
        options={WIDTH_OPTIONS}
        value={rollWidthMm}
        onChange={(width) => updateSettings({ rollWidthMm: width })}
      />
    </Sheet>
  );
}
