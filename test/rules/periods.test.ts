import { expect, test } from 'vitest';

import { getPreviousRange, listChartBuckets, resolvePeriod } from '@/domain/periods';
import { convertLocalDateTime } from '@/domain/time';

test.each([
  ['week', '2027-02-25'],
  ['month', '2027-03-01'],
])('on 3 March, "%s" starts on %s', (period, firstDay) => {
  expect(resolvePeriod(period, '2027-03-03')).toEqual({ firstDay, lastDay: '2027-03-03' });
});

test.each([
  ['today', '2027-03-30', '2027-03-30'],
  ['week', '2027-03-18', '2027-03-24'],
  ['month', '2027-02-01', '2027-02-28'],
])('on 31 March, "%s" is compared with %s to %s', (period, firstDay, lastDay) => {
  expect(getPreviousRange(period, '2027-03-31')).toEqual({ firstDay, lastDay });
});

test.each([
  ['2027-12-31', 7],
  ['2027-12-01', 31],
  ['2027-01-15', 12],
])('a chart from %s to the end of 2027 has %i bars', (firstDay, barCount) => {
  expect(listChartBuckets({ firstDay, lastDay: '2027-12-31' })).toHaveLength(barCount);
});

test('midnight in Lagos is 23:00 UTC', () => {
  expect(convertLocalDateTime('2027-03-01T00:00', 'Africa/Lagos')).toBe('2027-02-28T23:00:00.000Z');
});
