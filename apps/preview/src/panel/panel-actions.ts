import { wrapLongitude } from '@offline-mapper/core/geo/angles.ts';
import type { PreviewControl } from '../app-page/preview-control.ts';
import { DEFAULT_DEVICE_STATE } from '../device/device-state.ts';
import { updateDeviceState } from '../device/device-store.ts';

/** Acts on the running app, and returns the message that the panel shows. */
export type PanelAction = (control: PreviewControl, relaunchApp: () => void) => Promise<string>;

export const moveToMapCenter: PanelAction = async (control) => {
  if (!control.hasMap()) return 'Open a project’s map first.';
  const [longitude, latitude] = control.getCamera().center;
  updateDeviceState({ position: [wrapLongitude(longitude), latitude] });
  return 'Moved to the centre of the map.';
};

export const pressBackButton: PanelAction = async ({ services }) =>
  services.device.pressBackButton() ? 'Pressed Back.' : 'Pressed Back, which would leave the app.';

export const receiveCall: PanelAction = async ({ services }) => {
  services.audio.interruptRecording();
  return 'A call came in. It ends a voice comment that is recording.';
};

export const openFromOtherApp: PanelAction = async ({ services }) => {
  void services.incomingFiles.openFromOtherApp();
  return 'Choose the file on the phone.';
};

export const throwFatalError: PanelAction = async ({ services }) => {
  services.device.emitFatalError();
  return 'Threw an error that nothing catches.';
};

export const killBehindCamera: PanelAction = async ({ services }, relaunchApp) => {
  if (!(await services.camera.capturePendingResult())) return 'Open the camera in the app first.';
  relaunchApp();
  return 'Android killed the app while the picture was taken.';
};

export const loadSampleProject: PanelAction = async (control) => {
  await control.loadSampleProject();
  return 'Loaded the sample map and project.';
};

export const eraseDevice: PanelAction = async (control, relaunchApp) => {
  if (!confirm('Erase every map, project and setting on the simulated phone?')) return '';
  await control.eraseFiles();
  updateDeviceState(DEFAULT_DEVICE_STATE);
  relaunchApp();
  return 'Erased everything.';
};
