import { markProjectSent, sendProject } from '@offline-mapper/core/merge/send-project.ts';
import { useProgressTask } from '../../hooks/use-progress-task.tsx';
import { useStorage, useToasts } from '../../state/app-context.ts';
import { useExportDelivery, type ExportDestination } from './use-export-delivery.ts';
import { useSentQuestion } from './use-sent-question.tsx';

interface SendRequest {
  projectId: string;
  isTemplate: boolean;
  destination: ExportDestination;
}

/** Returns a function that writes the project's file under a progress sheet, and delivers it. */
export function useSendProject(): (request: SendRequest) => Promise<void> {
  const storage = useStorage();
  const { showError } = useToasts();
  const runWithProgress = useProgressTask();
  const deliverExport = useExportDelivery();
  const askIfSent = useSentQuestion();
  return async ({ projectId, isTemplate, destination }) => {
    const title = isTemplate ? 'Preparing template' : 'Preparing project';
    const file = await runWithProgress({ title }, (options) =>
      sendProject(storage, projectId, { ...options, isTemplate }),
    );
    const isDelivered = await deliverExport(file, 'geopackage', destination);
    if (isDelivered === null && !isTemplate) askIfSent(file);
    // The file has left by now, so a failure here must not be reported as a failed send.
    if (isDelivered) await markProjectSent(storage, file).catch(showError);
  };
}
