import { createQuickPoint } from '@offline-mapper/core/collection/quick-point.ts';
import { resolveTargetLayer } from '@offline-mapper/core/collection/target-layer.ts';
import type { Fix } from '@offline-mapper/core/model/fix.ts';
import { RetrySheet } from '../../../attachments/RetrySheet.tsx';
import { useFreshFix } from '../../../location/use-fresh-fix.ts';
import { useServices } from '../../../services/context.ts';
import { useSheets, useStorage, useToasts } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';
import { usePointToast } from './use-point-toast.ts';

interface QuickPoint {
  capturePoint: () => void;
  isWaiting: boolean;
}

export function useQuickPoint(): QuickPoint {
  const storage = useStorage();
  const { device } = useServices();
  const { projectId } = useOpenProject();
  const { requestFix, isWaiting } = useFreshFix();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const showPointToast = usePointToast();

  /** After a failure the same fix is tried again, wherever the user has walked since. */
  async function savePoint(fix: Fix): Promise<void> {
    try {
      const layer = await resolveTargetLayer(storage, projectId, 'point');
      const featureId = await createQuickPoint(storage, layer.id, fix);
      showPointToast({ title: 'Point saved', featureId, fix, layer });
    } catch (error) {
      device.playHaptic('warning');
      showSheet(
        <RetrySheet
          title="Point not saved"
          error={error}
          discardLabel="Discard point"
          onRetry={() => void savePoint(fix)}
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
