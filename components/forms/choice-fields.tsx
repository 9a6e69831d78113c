import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, useFormField, type FieldProps } from '@/components/forms/field';
import { ChoiceChips, type Option } from '@/components/ui/chips';
import { DateInput } from '@/components/ui/date-input';
import { Icon } from '@/components/ui/icon';
import { useInputFrame } from '@/components/ui/input';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import type { BusinessDay } from '@/domain/time';

type OptionFieldProps<Value> = FieldProps & { options: Option<Value>[] };

export function SelectField<Value>(
  props: OptionFieldProps<Value> & { onChange?: (value: Value) => void },
): ReactNode {
  const { options, onChange, ...field } = props;
  const { value, setValue, error } = useFormField<Value>(field.name);
  const frame = useInputFrame(error ? 'invalid' : 'idle');
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label} ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={[frame, styles.select]}
      >
        <Text numberOfLines={1}>{selectedLabel}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange ?? setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function ChipsField<Value>({ options, ...field }: OptionFieldProps<Value>): ReactNode {
  const { value, setValue } = useFormField<Value>(field.name);
  return (
    <Field {...field}>
      <ChoiceChips label={field.label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}

export function SwitchField({ name, label, hint }: FieldProps): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow label={label} hint={hint} value={value} onChange={setValue} />;
}

export function DayField({ maxDay, ...field }: FieldProps & { maxDay: BusinessDay }): ReactNode {
  const { value, setValue } = useFormField<BusinessDay>(field.name);
  return (
    <Field {...field}>
      <DateInput label={field.label} value={value} maxDay={maxDay} onChange={setValue} />
    </Field>
  );
}

const styles = StyleSheet.create({
  select: { justifyContent: 'space-between', paddingRight: SPACING.md },
});
