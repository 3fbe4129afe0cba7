import type { MergeReview, MergeSide } from '@offline-mapper/core/model/merge.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheets, useToasts } from '../../state/app-context.ts';
import { formatCount } from '../../text/numbers.ts';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { SIZE, SPACE } from '../../ui/tokens.ts';
import { MERGE_SIDES } from './review-shapes.ts';

const RESOLVE_ALL_LABELS: Record<MergeSide, string> = {
  local: 'Keep all mine',
  incoming: 'Keep all theirs',
};

interface ConflictsHeaderProps {
  review: MergeReview;
  decisionCount: number;
  onResolveAll: (side: MergeSide) => Promise<void>;
}

export function ConflictsHeader({
  review: { conflictCount, keptDecisionCount },
  decisionCount,
  onResolveAll,
}: ConflictsHeaderProps): ReactNode {
  const { showSheet } = useSheets();
  const { showError } = useToasts();

  function resolveAll(side: MergeSide): void {
    if (decisionCount === 0) return void onResolveAll(side).catch(showError);
    showSheet(
      <ConfirmSheet
        title={`${RESOLVE_ALL_LABELS[side]}?`}
        message={`This replaces the ${formatCount(decisionCount, 'decision')} that you already made.`}
        confirmLabel="Replace"
        onConfirm={() => onResolveAll(side)}
      />,
    );
  }

  return (
    <View style={styles.header}>
      {keptDecisionCount > 0 && (
        <Notice
          tone="neutral"
          title={`${formatCount(keptDecisionCount, 'earlier decision')} kept`}
          detail={
            keptDecisionCount < conflictCount ? 'What is left to decide comes first.' : undefined
          }
        />
      )}
      <Text role="heading" variant="captionStrong" color="textSecondary">
        You both changed {conflictCount === 1 ? 'this' : 'these'}. Choose what to keep.
      </Text>
      {conflictCount > 1 && (
        <ButtonRow>
          {MERGE_SIDES.map((side) => (
            <Button
              key={side}
              label={RESOLVE_ALL_LABELS[side]}
              onPress={() => resolveAll(side)}
              style={styles.button}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.xs, gap: 10 },
  button: { minHeight: SIZE.touchTarget },
});
