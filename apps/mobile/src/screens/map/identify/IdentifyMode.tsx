import { identifyFeatures } from '@offline-mapper/core/collection/identify.ts';
import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import type { Camera, Position } from '@offline-mapper/core/geo/types.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { getVisibleLayerIds } from '@offline-mapper/core/storage/packaged-layers.ts';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pointer from 'lucide-react-native/icons/pointer';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useAsyncValue } from '../../../hooks/use-async-value.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useIsSlow } from '../../../hooks/use-is-slow.ts';
import { useMapLayers } from '../../../hooks/use-packaged-layers.ts';
import { useMapLayerGroup, useMapPress, useMapStore } from '../../../map/map-context.ts';
import { buildSelectionGroup } from '../../../map/style/selection.ts';
import { useMapModeActions, useStorage } from '../../../state/app-context.ts';
import { formatCount } from '../../../text/numbers.ts';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { LoadFailure } from '../../../ui/LoadFailure.tsx';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { SkeletonRows } from '../../../ui/Skeleton.tsx';
import { TappedFeatureList } from '../feature-card/TappedFeatureList.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { useOpenProject } from '../project-context.ts';

interface Tap {
  position: Position;
  camera: Camera;
}

interface IdentifyPanelProps {
  /** Null before the first tap. */
  result: { position: Position; features: Feature[] } | null;
  error: unknown;
  isSlow: boolean;
  hasHiddenLayers: boolean;
  onRetry: () => void;
}

function IdentifyPanel({
  result,
  error,
  isSlow,
  hasHiddenLayers,
  onRetry,
}: IdentifyPanelProps): ReactNode {
  const formatter = useFormatter();
  const { setMode, resetMode } = useMapModeActions();
  if (error !== null) {
    return (
      <SheetPanel title="Identify" onClose={resetMode}>
        <LoadFailure title="The features here didn’t load." error={error} onRetry={onRetry} />
      </SheetPanel>
    );
  }
  if (isSlow) {
    return (
      <SheetPanel title="Identify" onClose={resetMode}>
        <SkeletonRows label="Loading the features here" rowCount={2} isFlush />
      </SheetPanel>
    );
  }
  if (result === null) {
    return (
      <SheetPanel title="Identify" onClose={resetMode}>
        <ListRow
          isFlush
          title="Tap anywhere on the map"
          subtitle="Lists all features there, even covered ones."
          leading={<IconDisc icon={Pointer} color="onAccent" background="accent" />}
        />
      </SheetPanel>
    );
  }

  const { position, features } = result;
  const isEmpty = features.length === 0;
  return (
    <SheetPanel
      title={isEmpty ? 'Nothing here' : `${formatCount(features.length, 'feature')} here`}
      subtitle={formatter.formatPosition(position)}
      isScrollable={isEmpty}
      onClose={resetMode}
    >
      {isEmpty ? (
        <ListRow
          isFlush
          title="Tap another spot"
          subtitle={
            hasHiddenLayers
              ? 'Hidden layers are left out. Show them in Layers to include them.'
              : 'Tap on a point or a line, or inside a polygon.'
          }
          leading={<IconDisc icon={MapPinOff} />}
        />
      ) : (
        <TappedFeatureList
          features={features}
          onSelect={({ id }) => setMode({ name: 'feature', featureId: id })}
        />
      )}
    </SheetPanel>
  );
}

/** Lists the features of the visible layers under each tap, and marks the spot. */
export function IdentifyMode(): ReactNode {
  const storage = useStorage();
  const mapStore = useMapStore();
  const layers = useMapLayers(useOpenProject().projectId);
  const [tap, setTap] = useState<Tap | null>(null);
  const {
    value: result = null,
    error,
    reload,
  } = useAsyncValue(
    useCallback(async () => {
      if (tap === null) return null;
      const layerIds = getVisibleLayerIds(layers);
      const features = await identifyFeatures(storage, { ...tap, layerIds });
      return { position: tap.position, features };
    }, [storage, layers, tap]),
  );

  const isSlow = useIsSlow(error === null && result?.position !== tap?.position);
  useMapPress('tap', (position) => {
    setTap({ position, camera: mapStore.getState().camera });
    return true;
  });
  useMapLayerGroup(
    'tool',
    useMemo(
      () =>
        buildSelectionGroup(
          'identified-spot',
          tap ? [{ type: 'Point', coordinates: tap.position }] : [],
        ),
      [tap],
    ),
  );

  return (
    <ModeLayout
      onFreeAreaChange={() =>
        tap && mapStore.getState().revealBounds(calculateBounds([tap.position]))
      }
      sheet={
        <IdentifyPanel
          result={result}
          error={error}
          isSlow={isSlow}
          onRetry={reload}
          hasHiddenLayers={layers.some(({ isVisible }) => !isVisible)}
        />
      }
    />
  );
}
