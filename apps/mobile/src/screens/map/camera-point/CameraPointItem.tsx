import { completeCapture } from '@offline-mapper/core/collection/capture.ts';
import { resolveTargetLayer } from '@offline-mapper/core/collection/target-layer.ts';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { captureMedia } from '../../../attachments/capture-media.ts';
import { useCaptureDelivery } from '../../../attachments/use-capture-delivery.tsx';
import { useMediaPermission } from '../../../attachments/use-media-permission.tsx';
import { useAction } from '../../../hooks/use-action.ts';
import { useFreshFix } from '../../../location/use-fresh-fix.ts';
import { useLocationAccess } from '../../../location/use-location-access.tsx';
import { ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import { useServices } from '../../../services/context.ts';
import { useAppContext, useToasts } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';
import { usePointToast } from '../quick-point/use-point-toast.ts';

/** Opens the camera, and stores the photo as a point at the fix from just before. */
export function CameraPointItem(): ReactNode {
  const { camera } = useServices();
  const { storage, locationStore } = useAppContext();
  const { projectId } = useOpenProject();
  const { showError } = useToasts();
  const { requestFix } = useFreshFix();
  const ensureLocationAccess = useLocationAccess();
  const permission = useMediaPermission('camera');
  const deliverCapture = useCaptureDelivery();
  const showPointToast = usePointToast();

  async function capturePoint(): Promise<void> {
    // Both prompts come before the fix, which would age while the user reads them.
    if (!(await ensureLocationAccess()) || !(await permission.ensureAccess())) return;
    const fix = await requestFix();
    if (fix === null) return;
    const { headingDeg } = locationStore.getState();
    const layer = await resolveTargetLayer(storage, projectId, 'point');
    const source = await captureMedia(storage, camera, {
      kind: 'photo',
      target: { kind: 'cameraPoint', layerId: layer.id, fix, headingDeg },
    });
    if (source === null) return;
    await deliverCapture({
      source,
      storeCapture: (options) => completeCapture(storage, source, options),
      onStored(result) {
        if (result.kind !== 'cameraPoint') return;
        showPointToast({ title: 'Photo point saved', featureId: result.featureId, fix, layer });
      },
    });
  }

  const capture = useAction(() => capturePoint().catch(showError));
  return (
    <ToolbarItem
      icon={permission.isDenied ? CameraOff : Camera}
      label="Camera"
      isBusy={capture.isRunning}
      onPress={() => capture.run()}
    />
  );
}
