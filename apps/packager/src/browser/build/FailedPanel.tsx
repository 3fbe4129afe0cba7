import { ArrowLeft, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Panel, PanelMessage } from '../ui/Panel.tsx';

export function FailedPanel({
  message,
  onBack,
}: {
  message: string;
  onBack: () => void;
}): ReactNode {
  const footer = (
    <button type="button" className="button primary" onClick={onBack}>
      <ArrowLeft size={22} />
      Back to files and settings
    </button>
  );
  return (
    <Panel footer={footer}>
      <PanelMessage icon={TriangleAlert} tone="danger" title="The map wasn’t built">
        <p role="alert">{message}</p>
      </PanelMessage>
      <p className="notice caption">Your files are unchanged, and your settings are kept.</p>
    </Panel>
  );
}
