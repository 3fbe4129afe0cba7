import { isMapFile } from '@offline-mapper/core/formats/detect-format.ts';
import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import { throwIfCancelled } from '@offline-mapper/core/io/task.ts';
import { importMap } from '@offline-mapper/core/map-catalog/import-map.ts';
import { useNavigation } from '@react-navigation/native';
import { useLowSpaceWarning } from '../../hooks/use-low-space-warning.tsx';
import { useProgressTask } from '../../hooks/use-progress-task.tsx';
import type { RouteParams } from '../../navigation/routes.ts';
import { useServices } from '../../services/context.ts';
import { useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import { describeError, isCancellation } from '../../text/errors.ts';
import { MessageSheet } from '../../ui/MessageSheet.tsx';

/** Where a file goes by default when it holds data rather than a map. */
export type DataTarget = Omit<RouteParams['Import'], 'file'>;

interface MapImport {
  /** Imports a map into the catalog, or opens the Import screen. It shows its own failures. */
  importFile: (file: ExternalFile, target: DataTarget) => Promise<void>;
  /** Opens the file picker, and passes the chosen file to `importFile`. */
  pickFile: (target: DataTarget) => void;
  /** `pickFile` without a target. */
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

  async function importMapFile(file: ExternalFile): Promise<void> {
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

  /** Shows progress, because a cloud provider downloads the whole file before its first byte. */
  function detectMap(file: ExternalFile): Promise<boolean> {
    return runWithProgress({ title: 'Opening file', subtitle: file.name }, async ({ signal }) => {
      const isMap = await isMapFile(fileSystem, file.uri);
      throwIfCancelled(signal);
      return isMap;
    });
  }

  function showFailure(title: string, error: unknown, target: DataTarget): void {
    if (isCancellation(error)) return;
    showSheet(
      <MessageSheet
        title={title}
        tone="danger"
        message={describeError(error)}
        dismissLabel="Cancel"
        action={{ label: 'Choose a file', onPress: () => pickFile(target) }}
      />,
    );
  }

  async function importFile(file: ExternalFile, target: DataTarget): Promise<void> {
    try {
      const isMap = await detectMap(file);
      if (await confirmSpace(file.sizeBytes ?? 0, 'Import anyway')) {
        // Either import releases the file once it has its own copy.
        if (!isMap) return navigation.navigate('Import', { file, ...target });
        return await importMapFile(file).catch((error: unknown) =>
          showFailure('Map not imported', error, target),
        );
      }
    } catch (error) {
      showFailure('File not imported', error, target);
    }
    // The system evicts its temporary copy eventually, so a failure is harmless.
    await fileSystem.releaseExternalFile(file.uri).catch(() => undefined);
  }

  function pickFile(target: DataTarget): void {
    filePicker.pickFile().then(
      (file) => file && importFile(file, target),
      (error: unknown) => showFailure('File not imported', error, target),
    );
  }

  return { importFile, pickFile, pickMap: () => pickFile({}) };
}
