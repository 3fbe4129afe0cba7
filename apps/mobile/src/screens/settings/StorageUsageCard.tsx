import { LAYER_COLORS } from '@offline-mapper/core/model/layer.ts';
import { measureStorageUsage } from '@offline-mapper/core/storage/usage.ts';
import { useCallback, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';
import { formatFileSize } from '../../text/numbers.ts';
import { Card } from '../../ui/Card.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { ColorDot } from '../../ui/LayerTile.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { RADIUS, SPACE } from '../../ui/tokens.ts';

export function StorageUsageCard(): ReactNode {
  const storage = useStorage();
  const colors = useColors();
  const { value: usage, error } = useAsyncValue(
    useCallback(() => measureStorageUsage(storage), [storage]),
  );
  if (error !== null) return <ErrorNotice error={error} />;
  if (usage === undefined)
    return <ActivityIndicator aria-label="Measuring storage" color={colors.text} />;

  const parts = [
    { label: 'Maps', sizeBytes: usage.mapBytes, color: LAYER_COLORS[0] },
    { label: 'Attachments', sizeBytes: usage.attachmentBytes, color: LAYER_COLORS[1] },
    { label: 'Features and tracks', sizeBytes: usage.databaseBytes, color: LAYER_COLORS[2] },
  ];
  const totalBytes = usage.mapBytes + usage.attachmentBytes + usage.databaseBytes;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="title">{formatFileSize(totalBytes)}</Text>
        <Text
          variant="caption"
          color="textSecondary"
        >{`${formatFileSize(usage.freeBytes)} free`}</Text>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ label, sizeBytes, color }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: (100 * sizeBytes) / totalBytes, backgroundColor: color },
              ]}
            />
          ))}
      </View>
      {parts.map(({ label, sizeBytes, color }) => (
        <View key={label} accessible style={styles.row}>
          <ColorDot color={color} />
          <Text style={styles.label}>{label}</Text>
          <Text variant="bodyStrong">{formatFileSize(sizeBytes)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, gap: SPACE.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { minWidth: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
