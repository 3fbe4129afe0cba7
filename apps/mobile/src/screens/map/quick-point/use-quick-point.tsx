import { createQuickPoint } from '@offline-mapper/core/collection/quick-point.ts';
import { resolveTargetLayer } from '@offline-mapper/core/collection/target-layer.ts';
import type { Fix } from '@offline-mapper/core/model/fix.ts';
import { useRef } from 'react';
import { RetrySheet } from '../../../attachments/RetrySheet.tsx';
import { useFreshFix } from '../../../location/use-fresh-fix.ts';
import { useServices } from '../../../services/context.ts';
import { useSheets, useStorage, useToasts } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';
import { usePointToast } from './use-point-toast.ts';

/** A second tap within this time is a bounce, not a second point. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface QuickPoint {
  capturePoint: () => void;
  isWaiting: boolean;
}

export function useQuickPoint(): QuickPoint {
  const storage = useStorage();
  const { device, clock } = useServices();
  const { projectId } = useOpenProject();
  const { requestFix, isWaiting } = useFreshFix();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const showPointToast = usePointToast();
  const lastTapAtMsRef = useRef(-Infinity);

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
    if (Math.abs(clock.now() - lastTapAtMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAtMsRef.current = clock.now();
    requestFix()
      .then((fix) => fix && savePoint(fix))
      .catch(showError);
  }

  return { capturePoint, isWaiting };
}
