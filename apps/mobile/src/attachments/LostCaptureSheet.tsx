import { buildFixContent } from '@offline-mapper/core/collection/quick-point.ts';
import type { CaptureTarget } from '@offline-mapper/core/model/capture.ts';
import { createFeature } from '@offline-mapper/core/storage/features.ts';
import type { ReactNode } from 'react';
import { useStorage, useToasts } from '../state/app-context.ts';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';
import { MessageSheet } from '../ui/MessageSheet.tsx';

const TITLE = 'Nothing came back from the camera';
const CAUSE = 'Your device closed Offline Mapper while the camera was open.';

/** The system does not say whether the user cancelled the camera or its result was lost. */
export function LostCaptureSheet({ target }: { target: CaptureTarget }): ReactNode {
  const storage = useStorage();
  const { showToast } = useToasts();

  if (target.kind === 'draftAttachment') {
    const detail = 'If you took a photo or a video, please take it again.';
    return <MessageSheet title={TITLE} tone="warning" message={{ title: CAUSE, detail }} />;
  }

  return (
    <ConfirmSheet
      title={TITLE}
      message={`${CAUSE} You can still save the point where you stood, and add a photo to it.`}
      cancelLabel="Discard point"
      confirmLabel="Save point"
      onConfirm={async () => {
        const content = buildFixContent(target.fix, target.headingDeg);
        await createFeature(storage, target.layerId, content);
        showToast({ tone: 'success', title: 'Point saved' });
      }}
    />
  );
}
