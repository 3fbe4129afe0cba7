import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SystemDialog {
  id: string;
  title: string;
  variant: 'alert' | 'sheet' | 'camera';
  content: ReactNode;
  dismiss: () => void;
}

/** The open dialogs of the simulated operating system, topmost last. */
export const useSystemDialogs = create<SystemDialog[]>(() => []);

/** Resolves to the value that the content passes to `close`, or to null when dismissed. */
export function showDialog<Result>(
  { title, variant, signal }: Pick<SystemDialog, 'title' | 'variant'> & { signal?: AbortSignal },
  renderContent: (close: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> {
  return new Promise((resolve) => {
    const id = crypto.randomUUID();
    const close = (result: Result | null): void => {
      useSystemDialogs.setState((dialogs) => dialogs.filter((other) => other.id !== id), true);
      resolve(result);
    };
    const dismiss = (): void => close(null);
    signal?.addEventListener('abort', dismiss);
    const dialog = { id, title, variant, content: renderContent(close), dismiss };
    useSystemDialogs.setState((dialogs) => [...dialogs, dialog], true);
  });
}

/** Dismisses the topmost dialog. Returns false when none is open. */
export function dismissDialog(): boolean {
  const dialog = useSystemDialogs.getState().at(-1);
  dialog?.dismiss();
  return dialog !== undefined;
}
