/** An instant as `Date.toISOString()` writes it. Timestamps sort correctly as strings. */
export type Timestamp = string;

/** A calendar day in the store's time zone, as `YYYY-MM-DD`. */
export type BusinessDay = string;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Sorts after every timestamp. */
export const END_OF_TIME = '9999';

/** Constructing a formatter is slow on Android, so there is one per time zone. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

export function isTimeZone(timeZone: string): boolean {
  try {
    createFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function formatTimestamp(timeMs: number): Timestamp {
  return new Date(timeMs).toISOString();
}

/** The local date and time of `at` in `timeZone`, as `YYYY-MM-DDTHH:mm`. */
export function getLocalDateTime(at: Timestamp, timeZone: string): string {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  const parts = Object.fromEntries(
    formatter.formatToParts(new Date(at)).map((part) => [part.type, part.value]),
  );
  // With `hour12: false`, some ICU versions write midnight as hour 24.
  const hour = parts.hour === '24' ? '00' : parts.hour;
  return `${parts.year}-${parts.month}-${parts.day}T${hour}:${parts.minute}`;
}

const QUARTER_HOUR_MS = 900_000;

let latestDay = { key: '', day: '' };

export function getBusinessDay(at: Timestamp, timeZone: string): BusinessDay {
  // Every zone's midnight falls on a quarter of an hour, and a batch holds many sales of the same quarter.
  const key = `${timeZone} ${Math.floor(Date.parse(at) / QUARTER_HOUR_MS)}`;
  if (key !== latestDay.key) latestDay = { key, day: getLocalDateTime(at, timeZone).slice(0, 10) };
  return latestDay.day;
}

/** The instant at which the clocks of `timeZone` show `localDateTime`. */
export function convertLocalDateTime(localDateTime: string, timeZone: string): Timestamp {
  const asUtcMs = Date.parse(`${localDateTime}:00Z`);
  const getOffsetMs = (timeMs: number): number =>
    Date.parse(`${getLocalDateTime(formatTimestamp(timeMs), timeZone)}:00Z`) - timeMs;
  // The second lookup corrects the first if the offset changes between the two instants.
  return formatTimestamp(asUtcMs - getOffsetMs(asUtcMs - getOffsetMs(asUtcMs)));
}

export function getEarlierTimestamp(left: Timestamp, right: Timestamp): Timestamp {
  return left < right ? left : right;
}
