import type { Geometry, Position } from '@offline-mapper/core/geo/types.ts';
import { getPackagedLayerId } from '@offline-mapper/core/model/packaged-layer.ts';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useServices } from '../../../services/context.ts';
import { useMapModeActions } from '../../../state/app-context.ts';
import type { Destination } from '../../../state/map-mode-store.ts';
import { formatFeatureName } from '../../../text/features.ts';
import { Button } from '../../../ui/Button.tsx';
import { LoadingFeatureLayout } from '../LoadingFeatureLayout.tsx';
import { useModeFeature } from '../use-mode-feature.ts';
import { FeatureGuidance } from './FeatureGuidance.tsx';
import { GuidancePanel } from './GuidancePanel.tsx';
import { useRound } from './use-round.tsx';

function EndButton({ isArrived }: { isArrived: boolean }): ReactNode {
  return (
    <Button
      label={isArrived ? 'Done' : 'Stop'}
      variant={isArrived ? 'primary' : 'secondary'}
      onPress={useMapModeActions().resetMode}
    />
  );
}

function PositionGuidance({ position, name }: { position: Position; name: string }): ReactNode {
  const target = useMemo((): Geometry => ({ type: 'Point', coordinates: position }), [position]);
  return (
    <GuidancePanel
      key={position.join()}
      target={target}
      name={name}
      subtitle={useFormatter().formatPosition(position)}
      renderFooter={(isArrived) => <EndButton isArrived={isArrived} />}
    />
  );
}

/** A packaged feature has no form to fill in, and guidance to it ends when its map is locked. */
function PackagedFeatureGuidance({ featureId }: { featureId: string }): ReactNode {
  const feature = useModeFeature(featureId);
  const layer = useEntity('layers', feature?.layerId ?? null);

  if (feature === undefined || layer === undefined) return <LoadingFeatureLayout />;
  return (
    <GuidancePanel
      key={feature.id}
      target={feature.geometry}
      name={formatFeatureName(layer, feature.attributes)}
      subtitle={layer.name}
      renderFooter={(isArrived) => <EndButton isArrived={isArrived} />}
    />
  );
}

interface NavigateModeProps {
  destination: Destination;
  skippedIds?: readonly string[];
}

export function NavigateMode({ destination, skippedIds = [] }: NavigateModeProps): ReactNode {
  const { device } = useServices();
  const round = useRound(skippedIds);
  useEffect(() => device.keepScreenAwake(), [device]);
  if (destination.kind === 'position') {
    return <PositionGuidance position={destination.position} name={destination.name} />;
  }
  return getPackagedLayerId(destination.featureId) === null ? (
    <FeatureGuidance featureId={destination.featureId} round={round} />
  ) : (
    <PackagedFeatureGuidance featureId={destination.featureId} />
  );
}
