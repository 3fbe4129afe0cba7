import { findLabelPosition } from '@offline-mapper/core/geo/label-position.ts';
import { findNearestPosition } from '@offline-mapper/core/geo/nearest.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { getFixPosition } from '@offline-mapper/core/model/fix.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { isPackagedLayer } from '@offline-mapper/core/model/packaged-layer.ts';
import { memo, useMemo, type ReactNode } from 'react';
import { AttachmentGallery } from '../../../attachments/AttachmentGallery.tsx';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useLocation, useMapModeActions } from '../../../state/app-context.ts';
import { formatFeatureName } from '../../../text/features.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { FeatureActions, PackagedFeatureActions } from './FeatureActions.tsx';
import { FeatureDetails } from './FeatureDetails.tsx';

interface FeatureCardProps {
  feature: Feature;
  layer: Layer;
}

const MemoizedSheetPanel = memo(SheetPanel);

/** Returns "74 m from you", or null without a current position. */
function useDistanceText({ geometry }: Feature): string | null {
  const { formatDistance } = useFormatter();
  const fix = useLocation((state) => (state.hasSignal ? state.fix : null));
  if (fix === null) return null;
  const { distanceM } = findNearestPosition(geometry, getFixPosition(fix));
  return distanceM === 0 ? 'You are here' : `${joinQuantity(formatDistance(distanceM))} from you`;
}

/** Alone subscribes to the fixes, so that they never re-render `children`. */
function CardPanel({
  feature,
  layer,
  children,
}: FeatureCardProps & { children: ReactNode }): ReactNode {
  const { resetMode } = useMapModeActions();
  const distanceText = useDistanceText(feature);
  return (
    <MemoizedSheetPanel
      title={formatFeatureName(layer, feature.attributes)}
      subtitle={distanceText === null ? layer.name : `${layer.name} · ${distanceText}`}
      onClose={resetMode}
    >
      {children}
    </MemoizedSheetPanel>
  );
}

export function FeatureCard({ feature, layer }: FeatureCardProps): ReactNode {
  const position = useMemo(() => findLabelPosition(feature.geometry), [feature.geometry]);
  return (
    <CardPanel feature={feature} layer={layer}>
      {isPackagedLayer(layer) ? (
        <PackagedFeatureActions feature={feature} layer={layer} position={position} />
      ) : (
        <>
          <FeatureActions feature={feature} layer={layer} position={position} />
          <AttachmentGallery feature={feature} />
        </>
      )}
      <FeatureDetails feature={feature} layer={layer} position={position} />
    </CardPanel>
  );
}
