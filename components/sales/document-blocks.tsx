import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Amount, Text, type ColorName } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import type { DocumentBlock, TextEmphasis } from '@/lib/documents/print-document';
import { usePalette } from '@/providers/palette-provider';

const VARIANTS: Record<TextEmphasis, TextVariant> = {
  small: 'hint',
  normal: 'body',
  strong: 'heading',
  title: 'heading',
};
/** A long document first shows only this many blocks at each end, so that it opens at once. */
const EDGE_BLOCK_COUNT = 40;

function Block({ block, color }: { block: DocumentBlock; color: ColorName }): ReactNode {
  const palette = usePalette();
  if (block.type === 'rule') return <View style={[styles.rule, { backgroundColor: palette.fieldOutline }]} />;
  const variant = VARIANTS[block.emphasis ?? 'normal'];
  if (block.type === 'text') {
    return (
      <Text variant={variant === 'body' ? 'strong' : variant} color={color} isCentered={block.isCentered}>
        {block.text}
      </Text>
    );
  }
  return (
    <Row accessible role="group" aria-label={`${block.label} ${block.value}`} style={styles.row}>
      <Text variant={variant} color={color}>
        {block.label}
      </Text>
      <Amount variant={variant} color={color}>
        {block.value}
      </Amount>
    </Row>
  );
}

export function DocumentBlocks({
  blocks,
  color = 'text',
}: {
  blocks: DocumentBlock[];
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const [leadingCount, setLeadingCount] = useState(EDGE_BLOCK_COUNT);
  const trailingStart = Math.max(leadingCount, blocks.length - EDGE_BLOCK_COUNT);
  const renderBlock = (block: DocumentBlock, index: number): ReactNode => (
    <Block key={index} block={block} color={color} />
  );
  return (
    <View style={styles.blocks}>
      {blocks.slice(0, leadingCount).map(renderBlock)}
      {trailingStart > leadingCount && (
        <Button
          variant="outlined"
          label={t('common.showMore')}
          onPress={() => setLeadingCount(leadingCount * 4)}
        />
      )}
      {blocks.slice(trailingStart).map(renderBlock)}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 2 },
  rule: { height: 1, marginVertical: SPACING.sm, opacity: 0.4 },
  row: { justifyContent: 'space-between', marginBottom: 2 },
});
