import { useReducer, useRef, useState, useTransition } from 'react';
import type { ReactElement } from 'react';
import { updateDeviceState, useDeviceState } from '../device/device-store.ts';
import { Section, SelectControl, SwitchControl } from './controls.tsx';
import {
  eraseDevice,
  killBehindCamera,
  loadSampleProject,
  moveToMapCenter,
  openFromOtherApp,
  pressBackButton,
  receiveCall,
  throwFatalError,
} from './panel-actions.ts';
import type { PanelAction } from './panel-actions.ts';
import './panel.css';
import { PermissionControls } from './PermissionControls.tsx';
import { PhoneFrame } from './PhoneFrame.tsx';
import { RouteSection } from './RouteSection.tsx';
import { LogSection, PositionSection, StorageSection } from './sections.tsx';

const FONT_SCALE_LABELS = { '1': '100%', '1.3': '130%', '1.5': '150%', '2': '200%' };

export function PanelPage(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const isForeground = useDeviceState((state) => state.isForeground);
  const isOnline = useDeviceState((state) => state.isOnline);
  const fontScale = useDeviceState((state) => state.fontScale);
  const [isLandscape, setIsLandscape] = useState(false);
  const [message, setMessage] = useState('Controls what the app’s phone senses and allows.');
  const [isWorking, startWork] = useTransition();
  // A new key replaces the iframe, which ends the app's page without warning it.
  const [launchCount, relaunchApp] = useReducer((count: number) => count + 1, 0);

  function runAction(action: PanelAction): void {
    const control = iframeRef.current?.contentWindow?.previewControl;
    if (control === undefined) return setMessage('The app has not started yet.');
    startWork(async () => setMessage(await action(control, relaunchApp).catch(String)));
  }

  return (
    <div className="simulator panel-page">
      <PhoneFrame key={launchCount} iframeRef={iframeRef} isLandscape={isLandscape} />
      <aside className="panel">
        <header>
          <div>
            <h1>Simulated phone</h1>
            <p role="status">{isWorking ? 'Working…' : message}</p>
          </div>
          <button
            className="primary"
            disabled={isWorking}
            onClick={() => runAction(loadSampleProject)}
          >
            Load sample project
          </button>
        </header>
        <div className="column">
          <PositionSection onMoveToMapCenter={() => runAction(moveToMapCenter)} />
          <RouteSection />
          <LogSection />
        </div>
        <div className="column">
          <Section title="Permissions">
            <PermissionControls />
          </Section>
          <StorageSection />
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
            <SwitchControl label="Landscape" value={isLandscape} onChange={setIsLandscape} />
            <SelectControl<string>
              label="Text size"
              value={String(fontScale)}
              optionLabels={FONT_SCALE_LABELS}
              onChange={(value) => updateDeviceState({ fontScale: Number(value) })}
            />
            <div className="button-grid">
              <button onClick={() => runAction(pressBackButton)}>Back button</button>
              <button onClick={() => runAction(receiveCall)}>Incoming call</button>
              <button onClick={relaunchApp}>Force-close</button>
              <button onClick={() => runAction(killBehindCamera)}>Kill in camera</button>
              <button onClick={() => runAction(openFromOtherApp)}>Open with…</button>
              <button onClick={() => runAction(throwFatalError)}>Uncaught error</button>
              <button className="danger" onClick={() => runAction(eraseDevice)}>
                Erase everything
              </button>
            </div>
          </Section>
        </div>
      </aside>
    </div>
  );
}
