import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheets } from '../state/app-context.ts';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

/**
 * Asks before a screen with unsaved changes closes. Call the returned function after saving, so
 * that the screen can then close without the question.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const isSavedRef = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    showSheet(
      <ConfirmSheet
        title="Discard changes?"
        message="What you entered here will be lost."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={() => navigation.dispatch(data.action)}
      />,
    );
  });
  return () => {
    isSavedRef.current = true;
  };
}
