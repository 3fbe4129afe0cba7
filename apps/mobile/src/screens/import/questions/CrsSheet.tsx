import { searchCrs } from '@offline-mapper/core/geo/crs/registry.ts';
import Globe from 'lucide-react-native/icons/globe';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSheets } from '../../../state/app-context.ts';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Text } from '../../../ui/Text.tsx';
import { TextField } from '../../../ui/TextField.tsx';
import { SPACE } from '../../../ui/tokens.ts';

const MAX_RESULT_COUNT = 40;

function describeResults(query: string, resultCount: number): string | null {
  if (query === '') return 'For example “British National Grid”, “UTM zone 32N” or “28992”.';
  if (resultCount === 0) {
    return 'Nothing matches. Try fewer words, or ask for the file in WGS 84 instead.';
  }
  return resultCount === MAX_RESULT_COUNT ? 'Type more to narrow the list.' : null;
}

export function CrsSheet({ onSelect }: { onSelect: (code: string) => void }): ReactNode {
  const { hideSheet } = useSheets();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const systems = useMemo(() => (query === '' ? [] : searchCrs(query, MAX_RESULT_COUNT)), [query]);
  const hint = describeResults(query, systems.length);
  return (
    <Sheet title="Coordinate system" isScrollable={false}>
      <View style={styles.field}>
        <TextField
          label="Name or EPSG code"
          value={text}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setText}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
        {systems.map(({ code, name }) => (
          <ListRow
            key={code}
            title={name}
            subtitle={code}
            leading={<IconDisc icon={Globe} />}
            onPress={() => {
              hideSheet();
              onSelect(code);
            }}
          />
        ))}
        {hint !== null && (
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {hint}
          </Text>
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  // A constant height keeps the field still while the results change.
  results: { height: 360, flexGrow: 0, flexShrink: 1 },
  hint: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
