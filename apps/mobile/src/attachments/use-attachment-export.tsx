import { exportAttachment } from '@offline-mapper/core/import-export/export-attachment.ts';
import type { AttachmentContent } from '@offline-mapper/core/model/attachment.ts';
import { useAction } from '../hooks/use-action.ts';
import { useProgressTask } from '../hooks/use-progress-task.tsx';
import { useServices } from '../services/context.ts';
import type { LocalFile } from '../services/files.ts';
import { useSheets, useToasts } from '../state/app-context.ts';
import { MessageSheet } from '../ui/MessageSheet.tsx';

/** A smaller file is copied before a progress sheet could be read. */
const MIN_PROGRESS_SIZE_BYTES = 20_000_000;

interface AttachmentExport {
  openAttachment: (attachment: AttachmentContent) => void;
  shareAttachment: (attachment: AttachmentContent) => void;
}

/** Hands attachments to other apps, under their original names. */
export function useAttachmentExport(): AttachmentExport {
  const services = useServices();
  const runWithProgress = useProgressTask();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const { sharing } = services;

  function copyToCache(attachment: AttachmentContent): Promise<LocalFile> {
    if (attachment.sizeBytes < MIN_PROGRESS_SIZE_BYTES) {
      return exportAttachment(services, attachment);
    }
    return runWithProgress({ title: 'Preparing file', subtitle: attachment.name }, (options) =>
      exportAttachment(services, attachment, options),
    );
  }

  async function openFile(file: LocalFile): Promise<void> {
    if (await sharing.openFile(file)) return;
    showSheet(
      <MessageSheet
        title="Can’t open this file"
        tone="warning"
        message={{
          title: 'No app on this device opens files of this type.',
          detail: 'Install one that does, or send the file to another device.',
        }}
        action={{
          label: 'Send file',
          onPress: () => void sharing.shareFile(file).catch(showError),
        }}
      />,
    );
  }

  const handOver = useAction(
    (attachment: AttachmentContent, deliverFile: (file: LocalFile) => Promise<unknown>) =>
      copyToCache(attachment).then(deliverFile).catch(showError),
  );

  return {
    openAttachment: (attachment) => handOver.run(attachment, openFile),
    shareAttachment: (attachment) => handOver.run(attachment, (file) => sharing.shareFile(file)),
  };
}
