import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button, type ButtonProps } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

export type EmptyStateProps = {
  icon: IconName;
  text: string;
  hue?: Hue;
  isCompact?: boolean;
  action?: ButtonProps | false;
};

export function EmptyState({ icon, text, hue = 'blue', isCompact, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={isCompact ? styles.compact : styles.container}>
      <Badge icon={icon} hue={hue} size={56} />
      <Text color="secondaryText" isCentered={!isCompact}>
        {text}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  compact: { flexDirection: 'row', alignItems: 'center' },
  container: { alignItems: 'center', padding: SPACING.lg },
});
