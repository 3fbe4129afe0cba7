import type { Field } from '@offline-mapper/core/model/field.ts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useFontScale } from '../../ui/primitives.ts';
import { SPACE } from '../../ui/tokens.ts';
import { arrangeFieldRows, type FieldRow } from './field-rows.ts';
import { useFormContext } from './form-context.ts';
import { FormAttachments } from './FormAttachments.tsx';
import { FormField } from './FormField.tsx';
import { LocationCard } from './LocationCard.tsx';

/** At the default text size. */
const MIN_PAIRED_WIDTH = 370;

export interface FormListHandle {
  revealField: (field: Field) => void;
}

/** The scrolling part of the form. Only the fields near the viewport are mounted. */
export function FormList({ ref }: { ref: Ref<FormListHandle> }): ReactNode {
  const { layer, formStore } = useFormContext();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isAnimated = !useReducedMotion();
  const canPair = width / fontScale >= MIN_PAIRED_WIDTH;
  const rows = useMemo(() => arrangeFieldRows(layer.fields, canPair), [layer.fields, canPair]);
  const listRef = useRef<FlashListRef<FieldRow>>(null);
  const focusedIndexRef = useRef<number | null>(null);

  useImperativeHandle(ref, () => ({
    revealField(field) {
      const index = rows.findIndex((row) => row.includes(field));
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: isAnimated });
    },
  }));

  // The keyboard shortens the list, and iOS leaves the focused field wherever that puts it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const index = focusedIndexRef.current;
      if (index === null) return;
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: isAnimated });
    });
    return () => subscription.remove();
  }, [isAnimated]);

  // A new attachment appears at the very end, which can be below the viewport.
  useEffect(
    () =>
      formStore.subscribe(({ draft }, previous) => {
        const isAdded = draft.addedAttachments !== previous.draft.addedAttachments;
        if (isAdded && !Keyboard.isVisible()) {
          listRef.current?.scrollToEnd({ animated: isAnimated });
        }
      }),
    [formStore, isAnimated],
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={([field]) => field.id}
      // A recycled input would carry the focus and the keyboard over to another field.
      maxItemsInRecyclePool={0}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={LocationCard}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={FormAttachments}
      renderItem={({ item: row, index }) => (
        <View
          style={styles.row}
          onFocus={() => (focusedIndexRef.current = index)}
          onBlur={() => (focusedIndexRef.current = null)}
        >
          {row.map((field) => (
            <View key={field.id} style={styles.cell}>
              <FormField field={field} />
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
  header: { paddingBottom: SPACE.lg },
  row: { flexDirection: 'row', gap: SPACE.md, paddingBottom: SPACE.lg },
  cell: { flex: 1 },
});
