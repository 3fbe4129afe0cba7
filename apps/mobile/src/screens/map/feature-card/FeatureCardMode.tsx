import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { listPositions } from '@offline-mapper/core/geo/geometry.ts';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useOpenFeature } from '../../../hooks/use-open-feature.ts';
import { useMapLayerGroup, useMapStore } from '../../../map/map-context.ts';
import { buildSelectionGroup } from '../../../map/style/selection.ts';
import { useMapModeActions } from '../../../state/app-context.ts';
import { ModeLayout } from '../ModeLayout.tsx';
import { useLongPressPosition } from '../position/use-long-press-position.ts';
import { FeatureCard } from './FeatureCard.tsx';
import { useFeatureTap } from './use-feature-tap.tsx';

/** Highlights a feature, and keeps it visible above its card. */
export function FeatureCardMode({ featureId }: { featureId: string }): ReactNode {
  const mapStore = useMapStore();
  const { resetMode } = useMapModeActions();
  const feature = useOpenFeature(featureId);
  const layer = useEntity('layers', feature?.layerId ?? null);
  const geometry = feature?.geometry;

  useFeatureTap();
  useLongPressPosition();
  useMapLayerGroup(
    'tool',
    useMemo(() => buildSelectionGroup('selected-feature', geometry ? [geometry] : []), [geometry]),
  );
  useEffect(() => {
    if (feature === null) resetMode();
  }, [feature, resetMode]);

  if (!feature || layer === undefined) return null;
  return (
    <ModeLayout
      onFreeAreaChange={() =>
        mapStore.getState().revealBounds(calculateBounds(listPositions(feature.geometry)))
      }
      sheet={<FeatureCard feature={feature} layer={layer} />}
    />
  );
}
