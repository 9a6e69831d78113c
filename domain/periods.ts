import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { clamp } from 'date-fns/clamp';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { businessDaySchema } from '@/domain/schemas';
import type { BusinessDay } from '@/domain/time';

/** Both ends are included. */
export type DayRange = { firstDay: BusinessDay; lastDay: BusinessDay };

export const PERIOD_PRESETS = ['today', 'week', 'month'] as const;

export type Period = (typeof PERIOD_PRESETS)[number] | DayRange;

const MAX_DAILY_BAR_COUNT = 62;

function formatDay(date: Date): BusinessDay {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: BusinessDay, dayCount: number): BusinessDay {
  return formatDay(addDays(parseISO(day), dayCount));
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

export function countDays(range: DayRange): number {
  return differenceInCalendarDays(parseISO(range.lastDay), parseISO(range.firstDay)) + 1;
}

export function listDays(range: DayRange): BusinessDay[] {
  return Array.from({ length: countDays(range) }, (_, index) => shiftDay(range.firstDay, index));
}

export function splitByMonth({ firstDay, lastDay }: DayRange): DayRange[] {
  const interval = { start: parseISO(firstDay), end: parseISO(lastDay) };
  return eachMonthOfInterval(interval).map((month) => ({
    firstDay: formatDay(clamp(month, interval)),
    lastDay: formatDay(clamp(endOfMonth(month), interval)),
  }));
}

/** The days just before `period`, as many as it has. For `month`, the same days of the previous month. */
export function getPreviousRange(period: Period, today: BusinessDay): DayRange {
  if (period === 'month') return resolvePeriod('month', formatDay(addMonths(parseISO(today), -1)));
  const range = resolvePeriod(period, today);
  return { firstDay: shiftDay(range.firstDay, -countDays(range)), lastDay: shiftDay(range.firstDay, -1) };
}

/** One range for each bar of a chart: at least a week of days, or months for a long period. */
export function listChartBuckets(range: DayRange): DayRange[] {
  const dayCount = countDays(range);
  if (dayCount > MAX_DAILY_BAR_COUNT) return splitByMonth(range);
  const days = listDays(dayCount < 7 ? resolvePeriod('week', range.lastDay) : range);
  return days.map((day) => ({ firstDay: day, lastDay: day }));
}
