import type { ReactElement } from 'react';
import { updateDeviceState, useDeviceState } from '../device/device-store.ts';
import { SelectControl, SwitchControl } from './controls.tsx';

const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };
const LOCATION_LABELS = {
  ...PERMISSION_LABELS,
  approximate: 'Approximate',
  switchedOff: 'Switched off',
};

export function PermissionControls(): ReactElement {
  const state = useDeviceState();
  return (
    <>
      <SelectControl
        label="Location"
        optionLabels={LOCATION_LABELS}
        value={state.locationAccess}
        onChange={(locationAccess) => updateDeviceState({ locationAccess })}
      />
      <SelectControl
        label="Camera"
        optionLabels={PERMISSION_LABELS}
        value={state.cameraPermission}
        onChange={(cameraPermission) => updateDeviceState({ cameraPermission })}
      />
      <SelectControl
        label="Microphone"
        optionLabels={PERMISSION_LABELS}
        value={state.microphonePermission}
        onChange={(microphonePermission) => updateDeviceState({ microphonePermission })}
      />
      <SwitchControl
        label="Background location"
        value={state.isBackgroundLocationAllowed}
        onChange={(isAllowed) =>
          updateDeviceState({
            isBackgroundLocationAllowed: isAllowed,
            hasBackgroundUpdates: isAllowed && state.hasBackgroundUpdates,
          })
        }
      />
    </>
  );
}
