import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentBlocks } from '@/components/sales/document-blocks';
import { ShareReceiptSheet } from '@/components/sales/share-receipt-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { RADIUS, SPACING } from '@/constants/layout';
import { navigateBack } from '@/hooks/navigation';
import type { DocumentBlock } from '@/lib/documents/print-document';
import { usePalette } from '@/providers/palette-provider';

type SlipScreenProps = {
  title: string;
  /** Names the shared file. */
  documentTitle: string;
  blocks: DocumentBlock[];
  header?: ReactNode;
  /** Defaults to Close. */
  mainAction?: ButtonProps;
  children?: ReactNode;
};

/** Shows a receipt or another till-roll document, which can be shared or printed. */
export function SlipScreen({
  title,
  documentTitle,
  blocks,
  header,
  mainAction,
  children,
}: SlipScreenProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Screen
      title={title}
      isScrollable
      footer={
        <DoubleTapGuard>
          <Row>
            <Button
              isFlexible
              variant="outlined"
              icon="share-variant"
              label={t('common.share')}
              onPress={() => setIsSharing(true)}
            />
            <Button isFlexible label={t('common.close')} onPress={navigateBack} {...mainAction} />
          </Row>
        </DoubleTapGuard>
      }
    >
      {header}
      <View style={[styles.mat, { backgroundColor: palette.outline }]}>
        <View style={[styles.paper, { backgroundColor: palette.paper }]}>
          <DocumentBlocks blocks={blocks} color="onPaper" />
        </View>
      </View>
      {children}
      {isSharing && (
        <ShareReceiptSheet title={documentTitle} blocks={blocks} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mat: { alignItems: 'center', padding: SPACING.md, borderRadius: RADIUS.card },
  paper: { width: '100%', maxWidth: 380, padding: SPACING.lg, borderRadius: SPACING.md },
});
