import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { businessDaySchema } from '@/domain/schemas';
import type { BusinessDay } from '@/domain/time';

/** Both ends are included. */
export type DayRange = { firstDay: BusinessDay; lastDay: BusinessDay };

export const PERIOD_PRESETS = ['today', 'week', 'month'] as const;

export type Period = (typeof PERIOD_PRESETS)[number] | DayRange;

export function shiftDay(day: BusinessDay, dayCount: number): BusinessDay {
  return formatISO(addDays(parseISO(day), dayCount), { representation: 'date' });
}

/** `week` is today and the six days before. `month` is the calendar month so far. */
export function resolvePeriod(period: Period, today: BusinessDay): DayRange {
  if (typeof period === 'object') return period;
  const firstDay = { today, week: shiftDay(today, -6), month: `${today.slice(0, 7)}-01` }[period];
  return { firstDay, lastDay: today };
}

export function serializePeriod(period: Period): string {
  return typeof period === 'string' ? period : `${period.firstDay}_${period.lastDay}`;
}

export function parsePeriod(text: string): Period | null {
  const [firstDay, lastDay] = text.split('_').map((day) => businessDaySchema.safeParse(day).data);
  if (firstDay && lastDay && firstDay <= lastDay) return { firstDay, lastDay };
  return PERIOD_PRESETS.find((preset) => preset === text) ?? null;
}
