import type { Field } from '@offline-mapper/core/model/field.ts';
import { normalizeText } from '@offline-mapper/core/model/search-text.ts';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheets } from '../state/app-context.ts';
import { formatCount } from '../text/numbers.ts';
import { RadioRow } from '../ui/RadioRow.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Text } from '../ui/Text.tsx';
import { TextField } from '../ui/TextField.tsx';
import { SPACE } from '../ui/tokens.ts';

interface ChoiceSheetProps {
  field: Field;
  selectedId: string;
  onSelect: (choiceId: string) => void;
}

/** A searchable list of a field's choices. */
export function ChoiceSheet({ field, selectedId, onSelect }: ChoiceSheetProps): ReactNode {
  const { hideSheet } = useSheets();
  const [query, setQuery] = useState('');
  const choices = useMemo(() => {
    const normalizedQuery = normalizeText(query);
    return field.choices.filter(({ label }) => normalizeText(label).includes(normalizedQuery));
  }, [field, query]);

  return (
    <Sheet
      title={field.label}
      subtitle={formatCount(field.choices.length, 'choice')}
      isScrollable={false}
    >
      <View style={styles.search}>
        <TextField
          label="Search"
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <View role="radiogroup" aria-label={field.label} style={styles.list}>
        <FlashList
          data={choices}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <RadioRow
              title={item.label}
              isSelected={item.id === selectedId}
              onPress={() => {
                hideSheet();
                onSelect(item.id);
              }}
            />
          )}
          ListEmptyComponent={
            <Text color="textSecondary" isCentered style={styles.emptyText}>
              {field.choices.length === 0
                ? 'This field has no choices yet. Add them in the layer’s settings.'
                : 'No choice matches. Check the spelling, or try fewer letters.'}
            </Text>
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  // A fixed height keeps the search field still while the list narrows.
  list: { height: 364, flexShrink: 1 },
  emptyText: { padding: SPACE.xl },
});
