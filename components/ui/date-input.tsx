import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useInputFrame } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PALETTES } from '@/constants/colors';
import type { BusinessDay } from '@/domain/time';
import { useFormatter } from '@/hooks/use-formatter';
import { useLanguage } from '@/providers/language-provider';
import { usePalette } from '@/providers/palette-provider';

export type DateInputProps = {
  label: string;
  value: BusinessDay;
  maxDay: BusinessDay;
  onChange: (day: BusinessDay) => void;
};

export function DateInput({ label, value, maxDay, onChange }: DateInputProps): ReactNode {
  const { formatDay } = useFormatter();
  const language = useLanguage();
  const themeVariant = usePalette() === PALETTES.dark ? 'dark' : 'light';
  const frame = useInputFrame('idle');
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(event: DateTimePickerEvent, date?: Date): void {
    setIsOpen(false);
    if (event.type === 'set' && date) onChange(formatISO(date, { representation: 'date' }));
  }

  return (
    <>
      <Touchable aria-label={`${label} ${formatDay(value)}`} onPress={() => setIsOpen(!isOpen)} style={frame}>
        <Icon name="calendar" size={20} />
        <Text>{formatDay(value)}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={parseISO(value)}
          maximumDate={parseISO(maxDay)}
          locale={language}
          themeVariant={themeVariant}
          onChange={handleChange}
        />
      )}
    </>
  );
}
