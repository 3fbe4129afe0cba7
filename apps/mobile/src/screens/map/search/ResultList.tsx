import { SEARCH_RESULT_LIMIT } from '@offline-mapper/core/search/search-project.ts';
import { FlashList } from '@shopify/flash-list';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCount } from '../../../text/numbers.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Divider } from '../../../ui/RowGroup.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SIZE, SPACE } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { ResultRow } from './ResultRow.tsx';
import { TypedPositions } from './TypedPositions.tsx';
import { useResultActions } from './use-result-actions.ts';
import type { SearchOutcome } from './use-search.ts';

function RowSeparator(): ReactNode {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

interface ResultListProps {
  outcome: SearchOutcome;
  /** Null when no result has a position. */
  onShowAll: (() => void) | null;
}

export function ResultList({
  outcome: { text, results, typedPositions },
  onShowAll,
}: ResultListProps): ReactNode {
  const { openResult, openPosition } = useResultActions();
  const insets = useSafeAreaInsets();
  const isTruncated = results.length >= SEARCH_RESULT_LIMIT;
  const countText = formatCount(results.length, 'result');
  const header = (
    <>
      {typedPositions.length > 0 && (
        <TypedPositions positions={typedPositions} onOpen={openPosition} />
      )}
      {results.length > 0 && (
        <View style={styles.summary}>
          <Text
            role="status"
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
          >
            {isTruncated ? `Best ${countText}` : countText}
          </Text>
          {onShowAll && (
            <Touchable onPress={onShowAll} style={styles.showAll}>
              <Icon icon={Scan} size={18} />
              <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
                Show on map
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </>
  );
  return (
    <FlashList
      // Each text starts at its best result.
      key={text}
      data={results}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={header}
      ListFooterComponent={
        isTruncated ? (
          <Text variant="caption" color="textSecondary" isCentered style={styles.footer}>
            There may be more. Type more to narrow the search.
          </Text>
        ) : null
      }
      ItemSeparatorComponent={RowSeparator}
      renderItem={({ item }) => <ResultRow result={item} onPress={() => openResult(item)} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: SIZE.touchTarget,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  showAll: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  separator: { marginLeft: 72, marginRight: SPACE.lg },
  footer: { padding: SPACE.lg },
});
