import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheets } from '../../state/app-context.ts';
import { formatCount } from '../../text/numbers.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';

interface DecisionGuard {
  /** Calls `leave`, after asking if decisions would be lost. */
  confirmLeaving: (leave: () => void) => void;
  /** Lets the screen close without the question. */
  release: () => void;
}

/** Asks before the review closes with decided conflicts. */
export function useDecisionGuard(decisionCount: number): DecisionGuard {
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const isReleasedRef = useRef(false);

  function confirmLeaving(leave: () => void): void {
    if (decisionCount === 0 || isReleasedRef.current) return leave();
    showSheet(
      <ConfirmSheet
        title="Leave without merging?"
        message={`Your project stays as it is, and your ${formatCount(decisionCount, 'decision')} will be lost.`}
        cancelLabel="Keep reviewing"
        confirmLabel="Leave"
        isDestructive
        onConfirm={leave}
      />,
    );
  }

  usePreventRemove(decisionCount > 0, ({ data }) =>
    confirmLeaving(() => navigation.dispatch(data.action)),
  );

  return {
    confirmLeaving,
    release() {
      isReleasedRef.current = true;
    },
  };
}
