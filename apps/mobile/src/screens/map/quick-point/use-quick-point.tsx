import { createQuickPoint } from '@offline-mapper/core/collection/quick-point.ts';
import { resolveTargetLayer } from '@offline-mapper/core/collection/target-layer.ts';
import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { getFixPosition, isAccuracyPoor, type Fix } from '@offline-mapper/core/model/fix.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useFreshFix } from '../../../location/use-fresh-fix.ts';
import { useMapStore } from '../../../map/map-context.ts';
import { useServices } from '../../../services/context.ts';
import { useSheets, useStorage, useToasts } from '../../../state/app-context.ts';
import { describeError } from '../../../text/errors.ts';
import { MessageSheet } from '../../../ui/MessageSheet.tsx';
import { useOpenProject } from '../project-context.ts';

interface QuickPoint {
  capturePoint: () => void;
  isWaiting: boolean;
}

export function useQuickPoint(): QuickPoint {
  const storage = useStorage();
  const { device } = useServices();
  const formatter = useFormatter();
  const mapStore = useMapStore();
  const { projectId } = useOpenProject();
  const { requestFix, isWaiting } = useFreshFix();
  const { showSheet } = useSheets();
  const { showToast, showError } = useToasts();

  function announcePoint(fix: Fix, layer: Layer): void {
    const isPoor = isAccuracyPoor(fix.accuracyM);
    const tone = isPoor ? 'warning' : 'success';
    const accuracy =
      fix.accuracyM === null ? 'Accuracy unknown' : formatter.formatAccuracy(fix.accuracyM);
    device.playHaptic(tone);
    showToast({
      tone,
      title: isPoor ? 'Saved with poor accuracy' : 'Point saved',
      detail: `${accuracy} · ${layer.name}${layer.isVisible ? '' : ' (hidden)'}`,
    });
    mapStore.getState().revealBounds(calculateBounds([getFixPosition(fix)]));
  }

  /** After a failure the same fix is tried again, wherever the user has walked since. */
  async function savePoint(fix: Fix): Promise<void> {
    try {
      const layer = await resolveTargetLayer(storage, projectId, 'point');
      await createQuickPoint(storage, layer.id, fix);
      announcePoint(fix, layer);
    } catch (error) {
      device.playHaptic('warning');
      showSheet(
        <MessageSheet
          title="Point not saved"
          tone="danger"
          message={describeError(error)}
          dismissLabel="Discard point"
          isDismissExplicit
          action={{ label: 'Try again', onPress: () => void savePoint(fix) }}
        />,
      );
    }
  }

  function capturePoint(): void {
    requestFix()
      .then((fix) => fix && savePoint(fix))
      .catch(showError);
  }

  return { capturePoint, isWaiting };
}
