import type { Geometry, Position } from '@offline-mapper/core/geo/types.ts';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useServices } from '../../../services/context.ts';
import { useMapModeActions } from '../../../state/app-context.ts';
import type { Destination } from '../../../state/map-mode-store.ts';
import { Button } from '../../../ui/Button.tsx';
import { FeatureGuidance } from './FeatureGuidance.tsx';
import { GuidancePanel } from './GuidancePanel.tsx';
import { useRound } from './use-round.tsx';

function PositionGuidance({ position, name }: { position: Position; name: string }): ReactNode {
  const { resetMode } = useMapModeActions();
  const target = useMemo((): Geometry => ({ type: 'Point', coordinates: position }), [position]);
  return (
    <GuidancePanel
      key={position.join()}
      target={target}
      name={name}
      subtitle={useFormatter().formatPosition(position)}
      renderFooter={(isArrived) => (
        <Button
          label={isArrived ? 'Done' : 'Stop'}
          variant={isArrived ? 'primary' : 'secondary'}
          onPress={resetMode}
        />
      )}
    />
  );
}

export function NavigateMode({ destination }: { destination: Destination }): ReactNode {
  const { device } = useServices();
  const round = useRound();
  useEffect(() => device.keepScreenAwake(), [device]);
  return destination.kind === 'feature' ? (
    <FeatureGuidance featureId={destination.featureId} round={round} />
  ) : (
    <PositionGuidance position={destination.position} name={destination.name} />
  );
}
