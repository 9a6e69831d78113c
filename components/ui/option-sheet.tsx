import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/ui/chips';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';

type OptionSheetProps<Value> = {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={styles.option}
            >
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'action' : 'fieldOutline'}
              />
              <Text variant={isSelected ? 'strong' : 'body'}>{option.label}</Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
