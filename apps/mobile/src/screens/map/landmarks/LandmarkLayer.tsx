import { findLabelPosition } from '@offline-mapper/core/geo/label-position.ts';
import { loadLandmarks } from '@offline-mapper/core/storage/landmarks.ts';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useOpenFeature } from '../../../hooks/use-open-feature.ts';
import { useMapLayerGroup } from '../../../map/map-context.ts';
import { buildLandmarkGroup } from '../../../map/style/landmarks.ts';
import { useStorage, useToasts } from '../../../state/app-context.ts';
import { useLandmarkIds } from './use-landmark-ids.ts';

function LandmarkMarker({ featureId }: { featureId: string }): null {
  const geometry = useOpenFeature(featureId)?.geometry;
  useMapLayerGroup(
    'labels',
    useMemo(
      () => (geometry ? buildLandmarkGroup(featureId, findLabelPosition(geometry)) : null),
      [featureId, geometry],
    ),
  );
  return null;
}

/** Loads the pins, marks them on the map, and keeps their features open for the chips. */
export function LandmarkLayer(): ReactNode {
  const storage = useStorage();
  const { showError } = useToasts();
  useEffect(() => void loadLandmarks(storage).catch(showError), [storage, showError]);
  return useLandmarkIds().map((id) => <LandmarkMarker key={id} featureId={id} />);
}
