import { exportDatabaseFiles } from '@offline-mapper/core/recovery/export-damaged-data.ts';
import { prepareRestore } from '@offline-mapper/core/recovery/restore-snapshot.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import { findUsableSnapshot, type Snapshot } from '@offline-mapper/core/storage/snapshots.ts';
import { closeStorage } from '@offline-mapper/core/storage/storage.ts';
import { getActiveTrack } from '@offline-mapper/core/storage/tracks.ts';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import DatabaseX from 'lucide-react-native/icons/database-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useCallback, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useServices } from '../../services/context.ts';
import type { ToastContent } from '../../state/toast-store.ts';
import { formatDateTime } from '../../text/dates.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useColors } from '../../ui/theme.ts';
import { RecoveryPage } from './RecoveryPage.tsx';
import { RestoreConfirmation } from './RestoreConfirmation.tsx';
import { useRecoveryTask } from './use-recovery-task.ts';

interface DamagedDataScreenProps {
  /** Null when the database is too damaged to open. */
  storage: Storage | null;
  /** The replacement is ready and the storage is closed, so the app must launch again. */
  onRestored: (toast: ToastContent) => void;
  /** The user wants to go on with the damaged database, or to try opening it again. */
  onDecline: () => void;
}

const UNOPENED_TEXTS = {
  title: 'Your projects can’t be opened.',
  message: 'The file that holds them is damaged. Nothing has been erased.',
  declineLabel: 'Try again',
};

const OPEN_TEXTS = {
  title: 'Some of your data is damaged.',
  message: 'Nothing has been erased. Choose “Not\u00A0now” to export what still opens.',
  declineLabel: 'Not now',
};

function BusyRow({ title }: { title: string }): ReactNode {
  const spinner = (
    <ActivityIndicator aria-hidden color={useColors().text} style={{ width: 44, height: 44 }} />
  );
  return <ListRow leading={spinner} title={title} subtitle="This can take a moment." />;
}

function SnapshotRow({ snapshot }: { snapshot: Snapshot | null }): ReactNode {
  return snapshot === null ? (
    <ListRow
      leading={<IconDisc icon={DatabaseBackup} color="textSecondary" />}
      title="No safety copy"
      subtitle="This device has none that can be used."
    />
  ) : (
    <ListRow
      leading={<IconDisc icon={DatabaseBackup} color="success" background="successSurface" />}
      title="Safety copy found"
      subtitle={formatDateTime(snapshot.timeMs)}
    />
  );
}

function describeOutcome(snapshot: Snapshot | null): ToastContent {
  const title = snapshot === null ? 'Ready for new projects' : 'Safety copy restored';
  return { tone: 'success', title, detail: 'The damaged data is kept in Settings.' };
}

/** Offers the newest usable snapshot, and the damaged file for sharing. */
export function DamagedDataScreen({
  storage,
  onRestored,
  onDecline,
}: DamagedDataScreenProps): ReactNode {
  const services = useServices();
  const { value: snapshot, error: searchError } = useAsyncValue(
    useCallback(() => findUsableSnapshot(services), [services]),
  );
  const { runningTask, error, runTask } = useRecoveryTask();
  const [isConfirming, setIsConfirming] = useState(false);

  async function shareDamagedFile(): Promise<void> {
    await services.sharing.shareFile(await exportDatabaseFiles(services));
  }

  async function restoreSnapshot(chosenSnapshot: Snapshot | null): Promise<void> {
    await prepareRestore(services, chosenSnapshot);
    if (storage !== null) await closeStorage(storage);
    onRestored(describeOutcome(chosenSnapshot));
  }

  if (isConfirming && snapshot !== undefined) {
    return (
      <RestoreConfirmation
        snapshot={snapshot}
        hasActiveTrack={storage !== null && Boolean(getActiveTrack(storage))}
        isRestoring={runningTask === 'restore'}
        error={error}
        onConfirm={() => runTask('restore', () => restoreSnapshot(snapshot))}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }

  const { title, message, declineLabel } = storage === null ? UNOPENED_TEXTS : OPEN_TEXTS;
  return (
    <RecoveryPage
      isFailure
      icon={DatabaseX}
      title={title}
      message={message}
      error={error ?? searchError}
      buttons={
        <ButtonRow>
          <Button
            label={declineLabel}
            variant={snapshot === null ? 'primary' : 'secondary'}
            onPress={onDecline}
          />
          <Button
            label={snapshot === null ? 'Start empty…' : 'Restore safety copy…'}
            variant={snapshot === null ? 'secondary' : 'primary'}
            isDisabled={snapshot === undefined || runningTask !== null}
            onPress={() => setIsConfirming(true)}
          />
        </ButtonRow>
      }
    >
      {snapshot !== undefined && <SnapshotRow snapshot={snapshot} />}
      {snapshot === undefined && searchError === null && <BusyRow title="Checking safety copies" />}
      {runningTask === 'share' ? (
        <BusyRow title="Preparing the file" />
      ) : (
        <LinkRow
          leading={<IconDisc icon={Share2} />}
          title="Share the damaged file"
          subtitle="An expert may be able to fix it."
          onPress={() => runTask('share', shareDamagedFile)}
        />
      )}
    </RecoveryPage>
  );
}
