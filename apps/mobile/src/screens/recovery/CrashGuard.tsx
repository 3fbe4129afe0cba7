import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useActiveTrack } from '../../recording/use-tracks.ts';
import { useServices } from '../../services/context.ts';
import { useAppContext } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { PageFrame } from '../../ui/PageFrame.tsx';
import { ErrorBoundary } from './ErrorBoundary.tsx';

function RecoveryScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  const isRecording = useActiveTrack()?.status === 'recording';
  return (
    <PageFrame footer={<Button label="Back to my maps" variant="primary" onPress={onContinue} />}>
      <EmptyState
        icon={LifeBuoy}
        title="Something went wrong."
        message={`Everything you saved is safe${isRecording ? ', and your track is still recording' : ''}. If you were editing a feature, open its project to continue.`}
      />
    </PageFrame>
  );
}

/**
 * Replaces `children` with a recovery screen after an unexpected error, thrown while rendering or
 * anywhere else. Whatever is mounted outside it, such as the track recorder, keeps running.
 */
export function CrashGuard({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const { diagnostics, sheetStore } = useAppContext();
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = useCallback(
    (error: unknown) => {
      diagnostics.recordError(error);
      sheetStore.getState().hideSheet();
      setHasFailed(true);
    },
    [diagnostics, sheetStore],
  );
  useEffect(() => device.watchFatalErrors(handleError), [device, handleError]);

  if (hasFailed) return <RecoveryScreen onContinue={() => setHasFailed(false)} />;
  return <ErrorBoundary onError={handleError}>{children}</ErrorBoundary>;
}
