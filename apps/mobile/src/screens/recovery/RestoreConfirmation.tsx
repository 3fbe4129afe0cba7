import type { Snapshot } from '@offline-mapper/core/storage/snapshots.ts';
import Archive from 'lucide-react-native/icons/archive';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import History from 'lucide-react-native/icons/history';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useBackButton } from '../../hooks/use-back-button.ts';
import { formatDateTime } from '../../text/dates.ts';
import { Button } from '../../ui/Button.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RecoveryPage } from './RecoveryPage.tsx';

interface RestoreConfirmationProps {
  /** Null to start without projects. */
  snapshot: Snapshot | null;
  hasActiveTrack: boolean;
  isRestoring: boolean;
  error: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeRestore(
  snapshot: Snapshot | null,
): Record<'title' | 'message' | 'lossTitle' | 'lossDetail' | 'files' | 'action', string> {
  if (snapshot === null) {
    return {
      title: 'Start without your projects?',
      message: 'The app opens again, ready for new work.',
      lossTitle: 'Your projects won’t show',
      lossDetail: 'Import those that you exported or sent earlier.',
      files: 'your photos',
      action: 'Start empty',
    };
  }
  return {
    title: 'Restore the safety copy?',
    message: `Your projects go back to ${formatDateTime(snapshot.timeMs)}.`,
    lossTitle: 'Later work won’t show',
    lossDetail: 'Features, tracks and edits since then aren’t in the copy.',
    files: 'later photos',
    action: 'Restore',
  };
}

/** Says what a restore keeps and what it leaves out, before anything changes. */
export function RestoreConfirmation({
  snapshot,
  hasActiveTrack,
  isRestoring,
  error,
  onConfirm,
  onCancel,
}: RestoreConfirmationProps): ReactNode {
  useBackButton(() => {
    if (!isRestoring) onCancel();
  });
  const { title, message, lossTitle, lossDetail, files, action } = describeRestore(snapshot);
  return (
    <RecoveryPage
      icon={DatabaseBackup}
      title={title}
      message={hasActiveTrack ? `${message} Your track stops recording.` : message}
      error={error}
      buttons={
        // Cancel lies where the button that led here was, so a double tap restores nothing.
        <>
          <Button label={action} variant="primary" isBusy={isRestoring} onPress={onConfirm} />
          <Button label="Cancel" isDisabled={isRestoring} onPress={onCancel} />
        </>
      }
    >
      <ListRow
        leading={<IconDisc icon={History} color="warning" background="warningSurface" />}
        title={lossTitle}
        subtitle={lossDetail}
      />
      <ListRow
        leading={<IconDisc icon={Archive} />}
        title="Nothing is erased"
        subtitle={`The damaged file and ${files} are kept. Share them from Settings.`}
      />
      <ListRow leading={<IconDisc icon={MapIcon} />} title="Your maps stay" />
    </RecoveryPage>
  );
}
