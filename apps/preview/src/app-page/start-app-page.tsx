import { App } from '@offline-mapper/mobile/App.tsx';
import type { Services } from '@offline-mapper/mobile/services/services.ts';
import { Suspense, use } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { getDeviceState, updateDeviceState, watchDeviceState } from '../device/device-store.ts';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, startDisk } from '../disk/disk.ts';
import { configureMapLibre } from '../map/map-protocols.ts';
import { createFakeServices } from './create-services.ts';
import { PhoneScreen } from './PhoneScreen.tsx';
import { createPreviewControl } from './preview-control.ts';

/** Resolves to null when another tab is running the app. */
async function launchProcess(): Promise<Services | null> {
  const disk = startDisk();
  if (!(await disk.call('lockDisk'))) return null;
  await disk.call('createDirectory', DOCUMENT_DIRECTORY);
  await disk.call('createDirectory', CACHE_DIRECTORY);

  const applyWriteFailure = (): Promise<void> =>
    disk.call('setWritesFailing', getDeviceState().areWritesFailing);
  watchDeviceState(['areWritesFailing'], () => void applyWriteFailure());
  await applyWriteFailure();
  updateDeviceState({ isForeground: true });

  const services = createFakeServices(disk);
  configureMapLibre(disk);
  window.previewControl = createPreviewControl(services, disk);
  return services;
}

/** Tests wait for this attribute, where a phone would hide its splash screen. */
function markReady(): void {
  document.body.dataset.ready = 'true';
}

/** Starts the simulated app process and returns its root component. */
export function startAppPage(): ComponentType {
  const servicesPromise = launchProcess();

  function LaunchedApp(): ReactElement {
    const services = use(servicesPromise);
    if (services !== null) return <App services={services} onReady={markReady} />;
    return (
      <div className="simulator screen-notice" role="alert">
        <strong>The preview is open in another tab</strong>
        Close that tab, then reload this one.
      </div>
    );
  }

  return function AppPage() {
    return (
      <PhoneScreen>
        <Suspense>
          <LaunchedApp />
        </Suspense>
      </PhoneScreen>
    );
  };
}
