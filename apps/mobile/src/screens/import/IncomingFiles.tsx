import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import type { RouteParams } from '../../navigation/routes.ts';
import { useServices } from '../../services/context.ts';
import { useAppContext, useToasts } from '../../state/app-context.ts';
import { useMapImport, type DataTarget } from '../catalog/use-map-import.tsx';

/** A finished import closes the screens below it, and these hold unsaved input. */
const FORM_ROUTES: readonly string[] = [
  'NewProject',
  'EditProject',
  'FeatureForm',
  'NewLayer',
  'Field',
  'Import',
] satisfies (keyof RouteParams)[];

/**
 * Imports the files that other apps open with this one, one at a time. A file waits while a draft,
 * a form or a sheet, such as the progress of a task, is open.
 */
export function IncomingFiles(): null {
  const navigation = use(NavigationContainerRefContext);
  const { incomingFiles } = useServices();
  const { draftStore, sheetStore } = useAppContext();
  const { showToast } = useToasts();
  const { importFile } = useMapImport();
  const queuedFilesRef = useRef<ExternalFile[]>([]);
  const isImportingRef = useRef(false);

  function listRoutes(): readonly { name: string; params?: object }[] {
    return navigation?.getRootState()?.routes ?? [];
  }

  function isBusy(): boolean {
    return (
      isImportingRef.current ||
      draftStore.getState().draft !== null ||
      sheetStore.getState().sheet !== null ||
      listRoutes().some(({ name }) => FORM_ROUTES.includes(name))
    );
  }

  function getOpenTarget(): DataTarget {
    const mapRoute = listRoutes().find(({ name }) => name === 'Map');
    return mapRoute ? { projectId: (mapRoute.params as RouteParams['Map']).projectId } : {};
  }

  const importQueuedFiles = useEffectEvent(async () => {
    // A microtask later, a sheet that hands over to another sheet or to a form has done so.
    await Promise.resolve();
    while (!isBusy()) {
      const file = queuedFilesRef.current.shift();
      if (file === undefined) return;
      isImportingRef.current = true;
      await importFile(file, getOpenTarget());
      isImportingRef.current = false;
    }
  });

  const receiveFile = useEffectEvent((file: ExternalFile) => {
    queuedFilesRef.current.push(file);
    if (isBusy()) {
      showToast({
        tone: 'neutral',
        title: 'The file opens when you finish here',
        detail: file.name,
      });
    }
    void importQueuedFiles();
  });

  useEffect(() => {
    const handleChange = (): void => void importQueuedFiles();
    const subscriptions = [
      incomingFiles.watchFiles((file) => receiveFile(file)),
      draftStore.subscribe(handleChange),
      sheetStore.subscribe(handleChange),
      navigation?.addListener('state', handleChange),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
      // Unmounting closes the draft, which must not start an import that has no screen.
      queuedFilesRef.current = [];
    };
  }, [incomingFiles, draftStore, sheetStore, navigation]);

  return null;
}
