import { hasConditions, type FeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import type { FeaturePreview } from '@offline-mapper/core/storage/feature-previews.ts';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapModeActions } from '../../state/app-context.ts';
import { formatNumber } from '../../text/numbers.ts';
import { CardSegment } from '../../ui/CardSegment.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { formatFeatureCount } from '../analysis/analysis-text.ts';
import { useShowOnMap } from '../analysis/use-show-on-map.ts';
import { FeatureRow } from './FeatureRow.tsx';
import { ListFooter } from './ListFooter.tsx';
import { ListPlaceholder } from './ListPlaceholder.tsx';
import type { QueryProps } from './query-props.ts';
import { QueryHeader } from './QueryHeader.tsx';
import { SelectionToolbar } from './SelectionToolbar.tsx';
import { useFeatureList } from './use-feature-list.ts';

export function FeatureListPage(props: QueryProps): ReactNode {
  const { layer, query } = props;
  const navigation = useNavigation();
  const { setSuspendedQuery } = useMapModeActions();
  const showOnMap = useShowOnMap();
  const { list, error, loadNextPage } = useFeatureList(layer, query);
  // A selection ends with its query, so that no action reaches features which are not listed.
  const [selection, setSelection] = useState<{ query: FeatureQuery; ids: ReadonlySet<string> }>();
  const selectedIds = selection?.query === query ? selection.ids : null;

  function changeSelection(ids: ReadonlySet<string> | null): void {
    setSelection(ids ? { query, ids } : undefined);
  }

  function toggleSelected(featureId: string): void {
    const ids = new Set(selectedIds);
    if (!ids.delete(featureId)) ids.add(featureId);
    changeSelection(ids);
  }

  function openFeature({ id, bounds }: FeaturePreview): void {
    setSuspendedQuery(query);
    showOnMap(layer.projectId, { name: 'locate', featureId: id, bounds });
  }

  function renderFooter(): ReactNode {
    if (list && selectedIds) {
      return (
        <SelectionToolbar
          layer={layer}
          list={list}
          selectedIds={selectedIds}
          onChange={changeSelection}
        />
      );
    }
    return (
      <ListFooter
        {...props}
        list={list}
        hasFailed={error !== null}
        onStartSelection={() => changeSelection(new Set())}
      />
    );
  }

  const { featureCount } = layer.statistics;
  const header = (
    <View style={styles.header}>
      <QueryHeader {...props} />
      {list && hasConditions(query) && (
        <Text role="status" variant="captionStrong" color="textSecondary">
          {`${formatNumber(list.totalCount)} of ${formatFeatureCount(layer, featureCount)}`}
        </Text>
      )}
    </View>
  );
  return (
    <Page
      kind="detail"
      title={selectedIds ? `${formatNumber(selectedIds.size)} selected` : 'Features'}
      action={
        selectedIds ? (
          <IconButton icon={X} label="End selection" onPress={() => changeSelection(null)} />
        ) : (
          <IconButton
            icon={ChartBar}
            label="Summary"
            onPress={() => navigation.navigate('LayerSummary', { layerId: layer.id })}
          />
        )
      }
      footer={renderFooter()}
    >
      <FlashList
        data={list?.features ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index + 1 === list?.totalCount}>
            <FeatureRow
              layer={layer}
              feature={item}
              sort={query.sort}
              isSelected={selectedIds?.has(item.id)}
              onPress={() => (selectedIds ? toggleSelected(item.id) : openFeature(item))}
              onLongPress={() => toggleSelected(item.id)}
            />
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListPlaceholder layer={layer} isLoading={!list} error={error} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={4}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  header: { gap: SPACE.xs, paddingBottom: SPACE.sm },
});
