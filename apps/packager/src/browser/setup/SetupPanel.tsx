import { formatFileSize } from '@offline-mapper/mobile/text/numbers.ts';
import { Lock, Package, Plus } from 'lucide-react';
import { useRef, useState, type SyntheticEvent, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import type { InputState, WindowState } from '../../window/protocol.ts';
import { InputRow } from '../files/InputRow.tsx';
import { Panel } from '../ui/Panel.tsx';
import { SwitchRow } from '../ui/SwitchRow.tsx';
import { TextField } from '../ui/TextField.tsx';
import { Tile } from '../ui/Tile.tsx';
import type { SessionActions } from '../use-session.ts';
import { DetailPicker } from './DetailPicker.tsx';
import { findDraftErrors, suggestName, type SettingsDraft } from './settings-draft.ts';

interface SetupPanelProps {
  state: WindowState;
  draft: SettingsDraft;
  refusal: string | null;
  actions: SessionActions;
  onDraftChange: (draft: SettingsDraft) => void;
  onAddFiles: () => void;
}

/** Says what keeps the map from being built, or returns null. */
function describeBlocker(inputs: InputState[]): string | null {
  const statuses = inputs.map(({ status }) => status);
  if (statuses.includes('failed')) return 'Remove the files that can’t be used.';
  if (statuses.includes('question')) return 'Answer each question about your files.';
  return statuses.includes('reading') ? 'Reading your files…' : null;
}

export function SetupPanel(props: SetupPanelProps): ReactNode {
  const { state, draft, refusal, actions, onDraftChange, onAddFiles } = props;
  const { inputs, detailLevels } = state;
  const form = useRef<HTMLFormElement>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const mainInput = inputs.find((input) => input.status === 'ready' && input.imagery) ?? inputs[0];
  const name = draft.name ?? suggestName(mainInput?.name ?? '');
  const errors = findDraftErrors(name, draft);
  const shownErrors = wasSubmitted ? errors : {};
  const detailIndex = Math.min(draft.detailIndex, detailLevels.length - 1);
  const level = detailLevels[detailIndex];
  const blocker = describeBlocker(inputs);
  const updateDraft = (change: Partial<SettingsDraft>): void =>
    onDraftChange({ ...draft, ...change });

  function submitForm(event: SyntheticEvent): void {
    event.preventDefault();
    if (Object.keys(errors).length === 0) {
      const password = draft.isProtected ? draft.password : null;
      actions.startBuild({ name, maxZoom: level?.imagery?.maxZoom, password });
      return;
    }
    flushSync(() => setWasSubmitted(true));
    form.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }

  const footer = (
    <>
      {refusal && (
        <p role="alert" className="caption danger-text">
          {refusal}
        </p>
      )}
      <p role="status" className="spread caption">
        {blocker ?? 'Estimated size'}
        {blocker === null && level && (
          <strong>about {formatFileSize(level.estimatedSizeBytes)}</strong>
        )}
      </p>
      <button type="submit" form="settings" className="button primary" disabled={blocker !== null}>
        <Package size={22} />
        Build map
      </button>
    </>
  );

  return (
    <Panel footer={footer}>
      <section className="stack">
        <div className="spread">
          <h2 className="title">Files</h2>
          <button type="button" className="chip" onClick={onAddFiles}>
            <Plus size={18} />
            Add files
          </button>
        </div>
        <ul className="card">
          {inputs.map((input) => (
            <InputRow key={input.id} input={input} actions={actions} />
          ))}
        </ul>
      </section>
      <form ref={form} id="settings" className="stack" onSubmit={submitForm}>
        <TextField
          label="Map name"
          value={name}
          errorMessage={shownErrors.name}
          onChange={(text) => updateDraft({ name: text })}
        />
        {detailLevels.length > 1 && (
          <DetailPicker
            levels={detailLevels}
            selectedIndex={detailIndex}
            onChange={(index) => updateDraft({ detailIndex: index })}
          />
        )}
        <div className="card">
          <SwitchRow
            tile={<Tile icon={Lock} />}
            title="Protect with a password"
            caption={
              draft.isProtected
                ? 'A lost password can’t be recovered.'
                : 'Encrypts the imagery and layers.'
            }
            isOn={draft.isProtected}
            onChange={(isProtected) => updateDraft({ isProtected })}
          />
          {draft.isProtected && (
            <div className="password-fields">
              <TextField
                label="Password"
                isSecret
                value={draft.password}
                errorMessage={shownErrors.password}
                onChange={(password) => updateDraft({ password })}
              />
              <TextField
                label="Repeat password"
                isSecret
                value={draft.repeatedPassword}
                errorMessage={shownErrors.repeatedPassword}
                onChange={(repeatedPassword) => updateDraft({ repeatedPassword })}
              />
            </div>
          )}
        </div>
      </form>
    </Panel>
  );
}
