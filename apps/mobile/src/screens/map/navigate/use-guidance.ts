import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import {
  calculateArrow,
  calculateGuidance,
  type Guidance,
} from '@offline-mapper/core/tracking/navigation.ts';
import { useMemo } from 'react';
import { useLocation } from '../../../state/app-context.ts';

/** Returns the guidance from the latest fix, however old, to `target`. Null without a fix. */
export function useGuidance(target: Geometry): Guidance | null {
  const fix = useLocation((state) => (state.access === 'granted' ? state.fix : null));
  const headingDeg = useLocation((state) => state.headingDeg);
  // The compass reports far more often than the GPS, and must not repeat the nearest-point search.
  const guidance = useMemo(() => fix && calculateGuidance(target, fix, null), [target, fix]);
  if (fix === null || guidance === null) return null;
  return { ...guidance, arrow: calculateArrow(guidance.bearingDeg, fix, headingDeg) };
}
