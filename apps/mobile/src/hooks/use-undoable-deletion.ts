import { useToasts } from '../state/app-context.ts';

type DeleteWithUndo = (
  toastTitle: string,
  setDeleted: (isDeleted: boolean) => Promise<unknown>,
) => Promise<void>;

/** Returns a function that moves something to "Recently deleted" and then offers Undo. */
export function useUndoableDeletion(): DeleteWithUndo {
  const { showToast, showError } = useToasts();
  return async (toastTitle, setDeleted) => {
    await setDeleted(true);
    showToast({
      tone: 'success',
      title: toastTitle,
      action: { label: 'Undo', onPress: () => void setDeleted(false).catch(showError) },
    });
  };
}
