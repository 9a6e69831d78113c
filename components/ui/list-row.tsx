import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { useCardSurface } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';

type RowContentProps = {
  badge: BadgeProps;
  title: string;
  detail?: string | null;
  /** Shown at the right, one above the other: an amount, a pill. */
  children?: ReactNode;
};

function RowContent({ badge, title, detail, children }: RowContentProps): ReactNode {
  return (
    <>
      <Badge {...badge} />
      <Column isFlexible>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="hint" color="secondaryText" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Column>
      <View style={styles.trailing}>{children}</View>
    </>
  );
}

/** A list item in a card of its own. */
export function ListRow({
  onPress,
  footer,
  ...content
}: RowContentProps & { onPress?: () => void; footer?: ReactNode }): ReactNode {
  return (
    <View style={[styles.card, useCardSurface()]}>
      {onPress ? (
        <Touchable onPress={onPress} style={[styles.row, styles.listRow]}>
          <RowContent {...content} />
        </Touchable>
      ) : (
        <View accessible role="group" style={[styles.row, styles.listRow]}>
          <RowContent {...content} />
        </View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** A row inside a card that opens something. */
export function LinkRow({
  onPress,
  ...content
}: Omit<RowContentProps, 'children'> & { onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content}>
        <Icon name="chevron-right" color="secondaryText" />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.row, marginBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  listRow: {
    minHeight: 72,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
  },
  trailing: { alignItems: 'flex-end', gap: 2 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
