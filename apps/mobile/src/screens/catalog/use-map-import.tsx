import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import { useNavigation } from '@react-navigation/native';
import { useLowSpaceWarning } from '../../hooks/use-low-space-warning.tsx';
import { useProgressTask } from '../../hooks/use-progress-task.tsx';
import { useServices } from '../../services/context.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { describeError, isCancellation } from '../../text/errors.ts';
import { MessageSheet } from '../../ui/MessageSheet.tsx';

interface MapImport {
  /** Opens the file picker and imports the chosen map. */
  pickMap: () => void;
}

export function useMapImport(): MapImport {
  const { filePicker, fileSystem } = useServices();
  const storage = useStorage();
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const { showToast } = useToasts();
  const confirmSpace = useLowSpaceWarning();
  const runWithProgress = useProgressTask();

  async function importFile(file: ExternalFile): Promise<void> {
    if (!(await confirmSpace(file.sizeBytes ?? 0, 'Import anyway'))) {
      await fileSystem.releaseExternalFile(file.uri);
      return;
    }
    const map = await runWithProgress({ title: 'Importing map', subtitle: file.name }, (options) =>
      importMap(storage, file, options),
    );
    showToast({
      tone: 'success',
      title: 'Map imported',
      action: {
        label: 'New project',
        onPress: () => navigation.navigate('NewProject', { mapId: map.id }),
      },
    });
  }

  function showFailure(error: unknown): void {
    if (isCancellation(error)) return;
    showSheet(
      <MessageSheet
        title="Map not imported"
        tone="danger"
        message={describeError(error)}
        dismissLabel="Cancel"
        action={{ label: 'Choose a file', onPress: pickMap }}
      />,
    );
  }

  function pickMap(): void {
    filePicker
      .pickFile()
      .then((file) => file && importFile(file))
      .catch(showFailure);
  }

  return { pickMap };
}
