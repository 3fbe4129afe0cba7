import { METRIC_FORMATTER, type Formatter } from '../text/quantities.ts';

/** The one source of units and coordinate format for every screen. */
export function useFormatter(): Formatter {
  return METRIC_FORMATTER;
}
