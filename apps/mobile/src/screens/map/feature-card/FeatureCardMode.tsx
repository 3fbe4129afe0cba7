import { calculateGeometryBounds } from '@offline-mapper/core/geo/geometry.ts';
import { useMemo, type ReactNode } from 'react';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useMapLayerGroup, useMapStore } from '../../../map/map-context.ts';
import { buildSelectionGroup } from '../../../map/style/selection.ts';
import { LoadingFeatureLayout } from '../LoadingFeatureLayout.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { useLongPressPosition } from '../position/use-long-press-position.ts';
import { useModeFeature } from '../use-mode-feature.ts';
import { FeatureCard } from './FeatureCard.tsx';
import { useFeatureTap } from './use-feature-tap.tsx';

/** Highlights a feature, and keeps it visible above its card. */
export function FeatureCardMode({ featureId }: { featureId: string }): ReactNode {
  const mapStore = useMapStore();
  const feature = useModeFeature(featureId);
  const layer = useEntity('layers', feature?.layerId ?? null);
  const geometry = feature?.geometry;

  useFeatureTap();
  useLongPressPosition();
  useMapLayerGroup(
    'tool',
    useMemo(() => buildSelectionGroup('selected-feature', geometry ? [geometry] : []), [geometry]),
  );

  if (feature === undefined || layer === undefined) return <LoadingFeatureLayout />;
  return (
    <ModeLayout
      onFreeAreaChange={() =>
        mapStore.getState().revealBounds(calculateGeometryBounds(feature.geometry))
      }
      sheet={<FeatureCard feature={feature} layer={layer} />}
    />
  );
}
