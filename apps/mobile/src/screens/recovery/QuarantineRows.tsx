import { exportQuarantine } from '@offline-mapper/core/recovery/export-damaged-data.ts';
import { deleteQuarantine } from '@offline-mapper/core/storage/database-replacement.ts';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useServices } from '../../services/context.ts';
import { useSheets, useToasts } from '../../state/app-context.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';

/** Shares or deletes what a restore set aside. */
export function QuarantineRows({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const services = useServices();
  const { showSheet } = useSheets();
  const { showToast, hideToast, showError } = useToasts();

  const share = useAction(async () => {
    const toastId = showToast({ tone: 'pending', title: 'Preparing the file…' });
    await exportQuarantine(services)
      .finally(() => hideToast(toastId))
      .then((file) => services.sharing.shareFile(file))
      .catch(showError);
  });

  function confirmDeletion(): void {
    showSheet(
      <ConfirmSheet
        isDestructive
        title="Delete the damaged data?"
        message="It may be the only copy of the work and photos that weren’t restored. This can’t be undone."
        confirmLabel="Delete"
        onConfirm={() => deleteQuarantine(services).then(onDeleted)}
      />,
    );
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon={Share2} />}
        title="Share damaged data"
        subtitle="The damaged file, and the photos that weren’t restored"
        onPress={() => share.run()}
      />
      <ListRow
        leading={<IconDisc icon={Trash2} color="danger" background="dangerSurface" />}
        title="Delete damaged data"
        titleColor="danger"
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
