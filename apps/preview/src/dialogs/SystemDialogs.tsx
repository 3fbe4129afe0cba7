import type { ReactElement } from 'react';
import { useSystemDialogs } from './dialog-store.ts';
import './dialogs.css';

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  // Without this the first button shows a focus ring, which a phone does not draw.
  dialog?.focus();
}

export function SystemDialogs(): ReactElement[] {
  return useSystemDialogs().map(({ id, title, variant, content, dismiss }) => (
    <dialog
      key={id}
      ref={openModal}
      className={`simulator system-dialog ${variant}`}
      aria-label={title}
      tabIndex={-1}
      onCancel={dismiss}
    >
      <h2>{title}</h2>
      {content}
    </dialog>
  ));
}
