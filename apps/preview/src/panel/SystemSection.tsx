import type { ReactElement } from 'react';
import { updateDeviceState, useDeviceState } from '../device/device-store.ts';
import { Section, SelectControl, SwitchControl } from './controls.tsx';
import {
  eraseDevice,
  killBehindCamera,
  openFromOtherApp,
  pressBackButton,
  receiveCall,
  throwFatalError,
} from './panel-actions.ts';
import type { PanelAction } from './panel-actions.ts';

const FONT_SCALE_LABELS = { '1': '100%', '1.3': '130%', '1.5': '150%', '2': '200%' };

interface SystemSectionProps {
  isLandscape: boolean;
  onLandscapeChange: (isLandscape: boolean) => void;
  onAction: (action: PanelAction) => void;
  onForceClose: () => void;
}

export function SystemSection({
  isLandscape,
  onLandscapeChange,
  onAction,
  onForceClose,
}: SystemSectionProps): ReactElement {
  const { isForeground, isOnline, fontScale } = useDeviceState();
  return (
    <Section title="System">
      <SwitchControl
        label="App in the foreground"
        value={isForeground}
        onChange={(value) => updateDeviceState({ isForeground: value })}
      />
      <SwitchControl
        label="Online, for diagnostics"
        value={isOnline}
        onChange={(value) => updateDeviceState({ isOnline: value })}
      />
      <SwitchControl label="Landscape" value={isLandscape} onChange={onLandscapeChange} />
      <SelectControl<string>
        label="Text size"
        value={String(fontScale)}
        optionLabels={FONT_SCALE_LABELS}
        onChange={(value) => updateDeviceState({ fontScale: Number(value) })}
      />
      <div className="button-grid">
        <button onClick={() => onAction(pressBackButton)}>Back button</button>
        <button onClick={() => onAction(receiveCall)}>Incoming call</button>
        <button onClick={onForceClose}>Force-close</button>
        <button onClick={() => onAction(killBehindCamera)}>Kill in camera</button>
        <button onClick={() => onAction(openFromOtherApp)}>Open with…</button>
        <button onClick={() => onAction(throwFatalError)}>Uncaught error</button>
        <button className="danger" onClick={() => onAction(eraseDevice)}>
          Erase everything
        </button>
      </div>
    </Section>
  );
}
