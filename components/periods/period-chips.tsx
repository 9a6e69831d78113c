import { useState, type ReactNode } from 'react';

import { RangeSheet } from '@/components/periods/range-sheet';
import { ChoiceChips } from '@/components/ui/chips';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { PERIOD_PRESETS, type Period } from '@/domain/periods';
import { useLocalizer } from '@/hooks/use-formatter';

const CHOICES = [...PERIOD_PRESETS, 'custom'] as const;

export function PeriodChips({
  value,
  onChange,
}: {
  value: Period;
  onChange: (period: Period) => void;
}): ReactNode {
  const { t, formatRange } = useLocalizer();
  const [isPickingRange, setIsPickingRange] = useState(false);
  const isCustom = typeof value === 'object';
  return (
    <Column>
      <ChoiceChips<(typeof CHOICES)[number]>
        label={t('periods.title')}
        options={CHOICES.map((choice) => ({ value: choice, label: t(`periods.${choice}`) }))}
        value={isCustom ? 'custom' : value}
        onChange={(choice) => (choice === 'custom' ? setIsPickingRange(true) : onChange(choice))}
      />
      {isCustom && (
        <Text variant="label" color="secondaryText" isCentered>
          {formatRange(value)}
        </Text>
      )}
      {isPickingRange && (
        <RangeSheet initialPeriod={value} onSelect={onChange} onClose={() => setIsPickingRange(false)} />
      )}
    </Column>
  );
}
