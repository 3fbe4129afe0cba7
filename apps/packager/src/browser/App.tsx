import { PowerOff } from 'lucide-react';
import { useState, type DragEvent, type ReactNode } from 'react';
import { BuildingPanel } from './build/BuildingPanel.tsx';
import { FailedPanel } from './build/FailedPanel.tsx';
import { ResultPanel } from './build/ResultPanel.tsx';
import { FileDialog } from './files/FileDialog.tsx';
import { MapView } from './map/MapView.tsx';
import { EmptyPanel } from './setup/EmptyPanel.tsx';
import { EMPTY_DRAFT } from './setup/settings-draft.ts';
import { SetupPanel } from './setup/SetupPanel.tsx';
import { Panel, PanelMessage } from './ui/Panel.tsx';
import { useSession } from './use-session.ts';
import { useTheme } from './use-theme.ts';

export function App(): ReactNode {
  const colors = useTheme();
  const { state, isConnected, refusal, actions } = useSession();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [hiddenLayerIds, setHiddenLayerIds] = useState<string[]>([]);
  const [directoryPath, setDirectoryPath] = useState('');
  const [fileDialog, setFileDialog] = useState<{ isAfterDrop: boolean } | null>(null);
  const openFileDialog = (): void => setFileDialog({ isAfterDrop: false });

  // A browser does not tell where a dropped file lies, so its sidecar files cannot be found.
  function handleDrop(event: DragEvent): void {
    if (!event.dataTransfer.types.includes('Files')) return;
    event.preventDefault();
    if (state?.build.status === 'idle') setFileDialog({ isAfterDrop: true });
  }

  function renderPanel(): ReactNode {
    if (!isConnected) {
      return (
        <Panel>
          <PanelMessage icon={PowerOff} tone="neutral" title="Map Packager has quit">
            You can close this tab. To start again, run <code>npm run packager</code>.
          </PanelMessage>
        </Panel>
      );
    }
    if (state === null) return <Panel />;
    const { build } = state;
    switch (build.status) {
      case 'building':
        return <BuildingPanel build={build} onCancel={actions.discardBuild} />;
      case 'failed':
        return <FailedPanel message={build.message} onBack={actions.discardBuild} />;
      case 'built':
        return (
          <ResultPanel
            map={build.map}
            hiddenLayerIds={hiddenLayerIds}
            onHiddenLayerIdsChange={setHiddenLayerIds}
            onBack={actions.discardBuild}
            onStartOver={() => {
              setDraft(EMPTY_DRAFT);
              actions.clearSession();
            }}
          />
        );
      case 'idle':
        if (state.inputs.length === 0) return <EmptyPanel onChooseFiles={openFileDialog} />;
        return (
          <SetupPanel
            state={state}
            draft={draft}
            refusal={refusal}
            actions={actions}
            onDraftChange={setDraft}
            onAddFiles={openFileDialog}
          />
        );
    }
  }

  return (
    <main className="app" onDragOver={(event) => event.preventDefault()} onDrop={handleDrop}>
      {renderPanel()}
      <MapView
        colors={colors}
        inputs={state?.inputs ?? []}
        builtMap={state?.build.status === 'built' ? state.build.map : null}
        hiddenLayerIds={hiddenLayerIds}
      />
      {fileDialog && isConnected && (
        <FileDialog
          directoryPath={directoryPath}
          isAfterDrop={fileDialog.isAfterDrop}
          onDirectoryChange={setDirectoryPath}
          onChoose={actions.addInputs}
          onClose={() => setFileDialog(null)}
        />
      )}
    </main>
  );
}
