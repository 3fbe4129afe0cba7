import { formatPercent } from '@offline-mapper/mobile/text/numbers.ts';
import { Package } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeRemainingTime } from '../../remaining-time.ts';
import type { BuildState } from '../../window/protocol.ts';
import { Panel, PanelMessage } from '../ui/Panel.tsx';

interface BuildingPanelProps {
  build: Extract<BuildState, { status: 'building' }>;
  onCancel: () => void;
}

export function BuildingPanel({ build, onCancel }: BuildingPanelProps): ReactNode {
  const { name, label, fraction, elapsedMs } = build;
  const remainingTime = fraction < 1 ? describeRemainingTime(elapsedMs, fraction) : 'almost done';
  const footer = (
    <button type="button" className="button" onClick={onCancel}>
      Cancel
    </button>
  );
  return (
    <Panel footer={footer}>
      <PanelMessage icon={Package} tone="accent" title="Building your map">
        {name}
      </PanelMessage>
      <div className="card padded stack">
        <div className="spread baseline">
          <span className="figure large">{formatPercent(fraction)}</span>
          <strong>{remainingTime ?? 'estimating the time…'}</strong>
        </div>
        <progress aria-label="Building" value={fraction} />
        <p role="status" className="caption">
          {label}…
        </p>
      </div>
    </Panel>
  );
}
