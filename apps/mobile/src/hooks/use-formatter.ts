import { useMemo } from 'react';
import { createFormatter, type Formatter } from '../text/quantities.ts';
import { useSettings } from './use-settings.ts';

/** The one source of units and coordinate format, so a changed setting shows everywhere at once. */
export function useFormatter(): Formatter {
  const settings = useSettings();
  return useMemo(() => createFormatter(settings), [settings]);
}
