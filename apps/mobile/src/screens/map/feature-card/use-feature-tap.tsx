import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { findTappedFeatures } from '@offline-mapper/core/packaged-layers/tapped-features.ts';
import { useMapPress, useMapStore } from '../../../map/map-context.ts';
import {
  useAppContext,
  useMapModeActions,
  useSheets,
  useToasts,
} from '../../../state/app-context.ts';
import { formatCount } from '../../../text/numbers.ts';
import { Sheet } from '../../../ui/Sheet.tsx';
import { useOpenProject } from '../project-context.ts';
import { TappedFeatureList } from './TappedFeatureList.tsx';

/** Makes a tap open the card of the feature there, list several, or close the card on none. */
export function useFeatureTap(): void {
  const { storage, mapModeStore } = useAppContext();
  const mapStore = useMapStore();
  const { projectId } = useOpenProject();
  const { setMode, resetMode } = useMapModeActions();
  const { showSheet, hideSheet } = useSheets();
  const { showError, hideSettledToast } = useToasts();

  function openCard({ id }: Feature): void {
    hideSheet();
    // Above the card, an earlier toast would cover the feature.
    hideSettledToast();
    setMode({ name: 'feature', featureId: id });
  }

  function showFeatures(features: Feature[]): void {
    const [firstFeature] = features;
    if (firstFeature === undefined) {
      if (mapModeStore.getState().mode.name === 'feature') resetMode();
    } else if (features.length === 1) {
      openCard(firstFeature);
    } else {
      showSheet(
        <Sheet title={`${formatCount(features.length, 'feature')} here`} isScrollable={false}>
          <TappedFeatureList features={features} onSelect={openCard} />
        </Sheet>,
      );
    }
  }

  async function handleTap(position: Position): Promise<void> {
    const { camera, requestedCamera } = mapStore.getState();
    const { mode } = mapModeStore.getState();
    // The other handlers run now. One that moves the camera has taken the tap, as a cluster does.
    await Promise.resolve();
    if (mapStore.getState().requestedCamera !== requestedCamera) return;

    const features = await findTappedFeatures(storage, projectId, { position, camera });
    if (mapModeStore.getState().mode === mode) showFeatures(features);
  }

  useMapPress('tap', (position) => {
    handleTap(position).catch(showError);
    return false;
  });
}
