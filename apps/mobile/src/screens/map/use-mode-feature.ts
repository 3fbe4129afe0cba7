import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { useEffect } from 'react';
import { useOpenFeature } from '../../hooks/use-open-feature.ts';
import { useMapModeActions } from '../../state/app-context.ts';

/** Returns the feature that a mode is about, and ends the mode if it is deleted or unreadable. */
export function useModeFeature(featureId: string): Feature | undefined {
  const { resetMode } = useMapModeActions();
  const feature = useOpenFeature(featureId, resetMode);
  useEffect(() => {
    if (feature === null) resetMode();
  }, [feature, resetMode]);
  return feature ?? undefined;
}
