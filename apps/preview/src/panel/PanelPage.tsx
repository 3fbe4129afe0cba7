import { useReducer, useRef, useState, useTransition } from 'react';
import type { ReactElement } from 'react';
import { Section } from './controls.tsx';
import { loadSampleProject, moveToMapCenter } from './panel-actions.ts';
import type { PanelAction } from './panel-actions.ts';
import './panel.css';
import { PermissionControls } from './PermissionControls.tsx';
import { PhoneFrame } from './PhoneFrame.tsx';
import { RouteSection } from './RouteSection.tsx';
import { LogSection, PositionSection, StorageSection } from './sections.tsx';
import { SystemSection } from './SystemSection.tsx';

export function PanelPage(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [isLandscape, setIsLandscape] = useState(false);
  const [message, setMessage] = useState('Controls what the app’s phone senses and allows.');
  const [isActionPending, startTransition] = useTransition();
  // A new key replaces the iframe, which ends the app's page without warning it.
  const [launchCount, relaunchApp] = useReducer((count: number) => count + 1, 0);

  function runAction(action: PanelAction): void {
    const control = iframeRef.current?.contentWindow?.previewControl;
    if (control === undefined) return setMessage('The app has not started yet.');
    startTransition(async () => setMessage(await action(control, relaunchApp).catch(String)));
  }

  return (
    <div className="simulator panel-page">
      <PhoneFrame key={launchCount} iframeRef={iframeRef} isLandscape={isLandscape} />
      <aside className="panel">
        <header>
          <div>
            <h1>Simulated phone</h1>
            <p role="status">{isActionPending ? 'Working…' : message}</p>
          </div>
          <button
            className="primary"
            disabled={isActionPending}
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
          <SystemSection
            isLandscape={isLandscape}
            onLandscapeChange={setIsLandscape}
            onAction={runAction}
            onForceClose={relaunchApp}
          />
        </div>
      </aside>
    </div>
  );
}
