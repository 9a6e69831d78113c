import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ label, hint, value, onChange, isDisabled }: SwitchRowProps): ReactNode {
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text variant="label">{label}</Text>
        {hint !== undefined && (
          <Text variant="hint" color="secondaryText">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={isDisabled} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
