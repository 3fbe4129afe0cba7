import type { MergeConflict } from '@offline-mapper/core/model/merge.ts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useToasts } from '../../state/app-context.ts';
import { formatCount } from '../../text/numbers.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { SIZE, SPACE } from '../../ui/tokens.ts';
import { useIsScreenLow } from '../../ui/use-is-screen-low.ts';
import { ImportPage } from '../import/ImportPage.tsx';
import { ConflictCard } from './ConflictCard.tsx';
import { ConflictsHeader } from './ConflictsHeader.tsx';
import { FirstChanges } from './FirstChanges.tsx';
import { CHANGE_LABELS, CHANGE_TYPES, countChanges } from './merge-text.ts';
import { PageStatus } from './PageStatus.tsx';
import { QuietButton } from './QuietButton.tsx';
import { ReviewNotices } from './ReviewNotices.tsx';
import { listAttachmentFigures, SummaryCard } from './SummaryCard.tsx';
import { isBlockedByDraft, UnsavedWorkButton, UnsavedWorkNotice } from './UnsavedWork.tsx';
import { useApplyMerge, type StagedMergeProps } from './use-apply-merge.ts';
import { useConflicts } from './use-conflicts.ts';

/** Shows what a merge would change, and has the user decide its conflicts. */
export function ReviewStep(props: StagedMergeProps): ReactNode {
  const { review, onBack } = props;
  const { showError } = useToasts();
  const { pages, unresolvedCount, resolveOne, resolveAll } = useConflicts(review);
  const conflicts = pages.items ?? [];
  const decisionCount = review.conflictCount - unresolvedCount;
  const merge = useApplyMerge(props);
  const listRef = useRef<FlashListRef<MergeConflict>>(null);
  const isScreenLow = useIsScreenLow();
  const animated = !useReducedMotion();

  function showNextConflict(): void {
    const index = conflicts.findIndex(({ resolution }) => resolution === null);
    // When every loaded conflict is decided, the next is on the page that the end of the list loads.
    if (index < 0) listRef.current?.scrollToEnd({ animated });
    else void listRef.current?.scrollToIndex({ index, animated });
  }

  function renderStatus(): ReactNode {
    if (unresolvedCount > 0) {
      const label = `${formatCount(unresolvedCount, 'conflict')} left to decide`;
      return <QuietButton label={label} icon={ArrowDown} onPress={showNextConflict} />;
    }
    return (
      <View style={styles.status}>
        <ErrorNotice error={merge.error} />
        {merge.error === null && (
          <Text variant="caption" color="textSecondary" isCentered>
            You can undo this merge afterwards.
          </Text>
        )}
      </View>
    );
  }

  const changeCount = countChanges(review) + review.conflictCount;
  const isBlocked = isBlockedByDraft(review, merge);
  const footer = isBlocked ? (
    <UnsavedWorkButton review={review} />
  ) : (
    <View style={isScreenLow && styles.footerRow}>
      <View style={isScreenLow && styles.footerCell}>{renderStatus()}</View>
      <Button
        label={merge.error === null ? `Merge ${formatCount(changeCount, 'change')}` : 'Try again'}
        variant="primary"
        isDisabled={unresolvedCount > 0}
        isBusy={merge.isRunning}
        onPress={() => merge.run()}
        style={isScreenLow && styles.footerCell}
      />
    </View>
  );
  const changeFigures = CHANGE_TYPES.map((type) => ({
    type,
    label: CHANGE_LABELS[type],
    count: review.changeCounts[type],
  }));
  const header = (
    <View style={styles.header}>
      {isBlocked && <UnsavedWorkNotice />}
      <SummaryCard review={review} figures={[...changeFigures, ...listAttachmentFigures(review)]} />
      <ReviewNotices review={review} />
      {review.conflictCount > 0 ? (
        <ConflictsHeader review={review} decisionCount={decisionCount} onResolveAll={resolveAll} />
      ) : (
        <>
          {!isBlocked && <Notice tone="success" title="No conflicts with your own work" />}
          {CHANGE_TYPES.map((type) => (
            <FirstChanges key={type} review={review} type={type} />
          ))}
        </>
      )}
    </View>
  );
  return (
    <ImportPage title="Merge changes" onBack={onBack} footer={footer}>
      <FlashList
        ref={listRef}
        data={conflicts}
        keyExtractor={({ key }) => String(key)}
        getItemType={({ property }) => (property === 'geometry' ? 'map' : 'text')}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ConflictCard
              review={review}
              conflict={item}
              onResolve={(side) => void resolveOne(item.key, side).catch(showError)}
            />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          review.conflictCount > 0 ? <PageStatus pages={pages} noun="conflicts" /> : null
        }
        onEndReached={pages.loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  header: { gap: SPACE.md, paddingBottom: 10 },
  item: { paddingBottom: 10 },
  footerRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  footerCell: { flex: 1 },
  status: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingVertical: SPACE.sm },
});
