import { useState, type ReactNode } from 'react';

import { RangeSheet } from '@/components/periods/range-sheet';
import { FilterChip } from '@/components/ui/filter-chip';
import { PERIOD_PRESETS, type Period } from '@/domain/periods';
import { useLocalizer } from '@/hooks/use-formatter';

export function PeriodFilter({
  value,
  onChange,
}: {
  value: Period | null;
  onChange: (period: Period | null) => void;
}): ReactNode {
  const { t, formatRange } = useLocalizer();
  const [isPickingRange, setIsPickingRange] = useState(false);
  const isCustom = value !== null && typeof value === 'object';
  const options = [
    ...PERIOD_PRESETS.map((preset) => ({ value: preset, label: t(`periods.${preset}`) })),
    { value: 'custom' as const, label: isCustom ? formatRange(value) : t('periods.chooseDates') },
  ];
  return (
    <>
      <FilterChip<Period | 'custom'>
        label={t('common.date')}
        anyLabel={t('periods.any')}
        options={options}
        value={isCustom ? 'custom' : value}
        onChange={(choice) => (choice === 'custom' ? setIsPickingRange(true) : onChange(choice))}
      />
      {isPickingRange && (
        <RangeSheet
          initialPeriod={value ?? 'week'}
          onSelect={onChange}
          onClose={() => setIsPickingRange(false)}
        />
      )}
    </>
  );
}
