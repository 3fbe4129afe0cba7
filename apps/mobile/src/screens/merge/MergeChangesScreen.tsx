import { listMergeChanges } from '@offline-mapper/core/merge/review.ts';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteParams, ScreenProps } from '../../navigation/routes.ts';
import { useStorage } from '../../state/app-context.ts';
import { formatNumber } from '../../text/numbers.ts';
import { CardSegment } from '../../ui/CardSegment.tsx';
import { OptionButtons } from '../../ui/OptionButtons.tsx';
import { Page } from '../../ui/Page.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { ChangeRow } from './ChangeRow.tsx';
import { CHANGE_LABELS, CHANGE_TYPES } from './merge-text.ts';
import { PageStatus } from './PageStatus.tsx';
import { usePages } from './use-pages.ts';

function ChangeList({ review, type }: RouteParams['MergeChanges']): ReactNode {
  const storage = useStorage();
  const pages = usePages(review.changeCounts[type], (range) =>
    listMergeChanges(storage, review, { type, ...range }),
  );
  const changes = pages.items ?? [];
  return (
    <FlashList
      data={changes}
      keyExtractor={({ key }) => String(key)}
      renderItem={({ item: change, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === changes.length - 1}>
          <ChangeRow review={review} change={change} />
        </CardSegment>
      )}
      ListFooterComponent={<PageStatus pages={pages} noun="changes" />}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

export function MergeChangesScreen({ navigation, route }: ScreenProps<'MergeChanges'>): ReactNode {
  const { review, type } = route.params;
  const options = CHANGE_TYPES.filter((value) => review.changeCounts[value] > 0).map((value) => ({
    value,
    label: `${formatNumber(review.changeCounts[value])} ${CHANGE_LABELS[value].toLowerCase()}`,
  }));
  return (
    <Page kind="detail" title={review.isNewProject ? 'In this project' : 'Changes'}>
      {!review.isNewProject && (
        <View style={styles.options}>
          <OptionButtons
            label="Kind of change"
            options={options}
            selectedValue={type}
            onSelect={(value) => navigation.setParams({ type: value })}
          />
        </View>
      )}
      <ChangeList key={type} review={review} type={type} />
    </Page>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
