import { updateDeviceState } from '../device/device-store.ts';
import { PermissionControls } from '../panel/PermissionControls.tsx';
import { showDialog } from './dialog-store.ts';

/** Resolves once the settings are open. The app is in the background until they close. */
export async function showSettings(): Promise<void> {
  updateDeviceState({ isForeground: false });
  void showDialog({ title: 'System settings', variant: 'sheet' }, (close) => (
    <>
      <PermissionControls />
      <button onClick={() => close(null)}>Back to Offline Mapper</button>
    </>
  )).then(() => updateDeviceState({ isForeground: true }));
}
