/* `toISOString` takes several times as long as joining a timestamp from parts that are looked up. */

const MS_PER_DAY = 86_400_000;
const MS_PER_MINUTE = 60_000;
const MAX_CACHED_DAY_COUNT = 10_000;

function padNumber(value: number, digitCount: number): string {
  return `${Math.floor(value)}`.padStart(digitCount, '0');
}

function listTexts(length: number, formatIndex: (index: number) => string): string[] {
  return Array.from({ length }, (_, index) => formatIndex(index));
}

const MINUTES_OF_DAY = listTexts(
  24 * 60,
  (minute) => `T${padNumber(minute / 60, 2)}:${padNumber(minute % 60, 2)}:`,
);
const SECONDS = listTexts(60, (second) => padNumber(second, 2));
const MILLISECONDS = listTexts(1000, (millisecond) => `.${padNumber(millisecond, 3)}Z`);

const datesByDay = new Map<number, string>();

function formatAndCacheDate(day: number): string {
  if (datesByDay.size >= MAX_CACHED_DAY_COUNT) datesByDay.clear();
  const date = new Date(day * MS_PER_DAY).toISOString().slice(0, -'T00:00:00.000Z'.length);
  datesByDay.set(day, date);
  return date;
}

/** Returns the same text as `toISOString`. */
export function formatTimestamp(timestampMs: number | null): string | null {
  if (timestampMs === null) return null;
  const wholeMs = Math.trunc(timestampMs);
  const day = Math.floor(wholeMs / MS_PER_DAY);
  const msOfDay = (wholeMs - day * MS_PER_DAY) | 0;
  return (
    (datesByDay.get(day) ?? formatAndCacheDate(day)) +
    MINUTES_OF_DAY[(msOfDay / MS_PER_MINUTE) | 0] +
    SECONDS[((msOfDay / 1000) | 0) % 60] +
    MILLISECONDS[msOfDay % 1000]
  );
}
