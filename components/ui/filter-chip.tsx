import { useState, type ReactNode } from 'react';

import { Chip, type Option } from '@/components/ui/chips';
import { OptionSheet } from '@/components/ui/option-sheet';

type FilterChipProps<Value> = {
  label: string;
  /** The option that clears the filter. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
};

export function FilterChip<Value>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[{ value: null, label: anyLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
