import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from './tokens.ts';

interface CardListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
}

/** A page's virtualized list of cards. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  header,
}: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
      // Otherwise an item that is added at the top appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  item: { paddingBottom: SPACE.md },
});
