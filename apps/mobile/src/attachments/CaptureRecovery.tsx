import {
  findUnansweredTarget,
  recoverCapture,
  type CaptureResult,
} from '@offline-mapper/core/collection/capture.ts';
import { addDraftAttachment } from '@offline-mapper/core/model/draft.ts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/context.ts';
import { useAppContext, useMapModeActions, useSheets, useToasts } from '../state/app-context.ts';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';
import { ATTACHMENT_LABELS } from './attachment-text.ts';
import { LostCaptureSheet } from './LostCaptureSheet.tsx';
import { useCaptureDelivery } from './use-capture-delivery.tsx';

const OUTCOME_TEXTS: Record<CaptureResult['kind'], string> = {
  cameraPoint: 'Your point was saved where you stood, with the photo attached.',
  draftAttachment: 'It’s attached to the feature that you were editing, which is ready to finish.',
};

/** Completes, once a launch, a capture that the system interrupted by killing the app. */
export function CaptureRecovery(): null {
  const navigation = useNavigation();
  const { camera } = useServices();
  const { storage, draftStore } = useAppContext();
  const { setMode } = useMapModeActions();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const deliverCapture = useCaptureDelivery();

  function openProject(result: CaptureResult): void {
    navigation.navigate('Map', { projectId: result.projectId }, { pop: true });
    if (result.kind === 'cameraPoint') setMode({ name: 'feature', featureId: result.featureId });
  }

  function announceResult(result: CaptureResult): void {
    const { draft, updateDraft } = draftStore.getState();
    // The user can resume the draft while a long video is still being copied.
    if (result.kind === 'draftAttachment' && draft?.projectId === result.projectId) {
      updateDraft((current) => addDraftAttachment(current, result.attachment));
      return;
    }
    showSheet(
      <ConfirmSheet
        title={`${ATTACHMENT_LABELS[result.attachment.kind]} recovered`}
        message={`Your device closed Offline Mapper while the camera was open. ${OUTCOME_TEXTS[result.kind]}`}
        cancelLabel="Not now"
        confirmLabel="Open project"
        onConfirm={() => openProject(result)}
      />,
    );
  }

  const recoverAtLaunch = useEffectEvent(async () => {
    const [source = null] = await camera.takePendingResults();
    const lostTarget = source === null ? await findUnansweredTarget(storage) : null;
    if (lostTarget !== null) showSheet(<LostCaptureSheet target={lostTarget} />);
    await deliverCapture({
      source,
      storeCapture: (options) => recoverCapture(storage, source, options),
      onStored: announceResult,
    });
  });

  useEffect(() => {
    recoverAtLaunch().catch(showError);
  }, [showError]);

  return null;
}
