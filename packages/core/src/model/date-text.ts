import { type } from 'arktype';

function isCalendarDate(text: string): boolean {
  // A day past the end of its month is either invalid or rolls over, depending on the engine.
  const date = new Date(`${text}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text);
}

/** `YYYY-MM-DD`. A date stays text everywhere, so no time zone can shift it. */
export const dateSchema = type('string')
  .matching(/^\d{4}-\d{2}-\d{2}$/)
  .narrow(isCalendarDate);

/** Returns the date at `timeMs` in the device's time zone. */
export function getLocalDate(timeMs: number): string {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * 60_000;
  return new Date(timeMs - offsetMs).toISOString().slice(0, 10);
}
