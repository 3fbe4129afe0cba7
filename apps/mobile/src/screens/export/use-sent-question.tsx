import { markProjectSent, type ProjectExport } from '@offline-mapper/core/merge/send-project.ts';
import { useSheets, useStorage } from '../../state/app-context.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';

/** Returns a function that asks whether a file was sent, for when the system does not say. */
export function useSentQuestion(): (file: ProjectExport) => void {
  const storage = useStorage();
  const { showSheet } = useSheets();
  return (file) =>
    showSheet(
      <ConfirmSheet
        title="Did you send the project?"
        message="The other app didn’t say. If you sent or saved the file, the project will show as sent."
        cancelLabel="Not yet"
        confirmLabel="Yes, I sent it"
        onConfirm={() => markProjectSent(storage, file)}
      />,
    );
}
