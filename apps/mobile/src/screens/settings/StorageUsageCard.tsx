import { LOW_SPACE_BYTES } from '@offline-mapper/core/io/free-space.ts';
import { getFailure } from '@offline-mapper/core/model/errors.ts';
import { LAYER_COLORS } from '@offline-mapper/core/model/layer.ts';
import { measureStorageUsage, type StorageUsage } from '@offline-mapper/core/storage/usage.ts';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';
import { formatDateTime } from '../../text/dates.ts';
import { formatFileSize } from '../../text/numbers.ts';
import { Card } from '../../ui/Card.tsx';
import { ColorDot } from '../../ui/LayerTile.tsx';
import { LoadFailure } from '../../ui/LoadFailure.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACE } from '../../ui/tokens.ts';
import { DamageRow } from '../recovery/DamageGuard.tsx';
import { QuarantineRows } from '../recovery/QuarantineRows.tsx';

function describeSnapshots({ snapshotTimeMs, freeBytes, databaseBytes }: StorageUsage): string {
  const status =
    snapshotTimeMs === null
      ? 'A safety copy of your projects is made each day that they change.'
      : `Latest safety copy: ${formatDateTime(snapshotTimeMs)}.`;
  const isLow = freeBytes - databaseBytes < LOW_SPACE_BYTES;
  return isLow ? `${status} Free up some space for the next one.` : status;
}

function UsageChart({ usage }: { usage: StorageUsage }): ReactNode {
  const parts: { label: string; sizeBytes: number; color: string }[] = [
    { label: 'Maps', sizeBytes: usage.mapBytes, color: LAYER_COLORS[0] },
    { label: 'Attachments', sizeBytes: usage.attachmentBytes, color: LAYER_COLORS[1] },
    { label: 'Features and tracks', sizeBytes: usage.databaseBytes, color: LAYER_COLORS[2] },
    { label: 'Safety copies', sizeBytes: usage.snapshotBytes, color: LAYER_COLORS[7] },
  ];
  if (usage.quarantineBytes > 0) {
    parts.push({ label: 'Damaged data', sizeBytes: usage.quarantineBytes, color: LAYER_COLORS[3] });
  }
  const totalBytes = parts.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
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
      <Text variant="caption" color="textSecondary">
        {describeSnapshots(usage)}
      </Text>
    </Card>
  );
}

function UsageSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Skeleton label="Measuring storage">
        <View style={styles.skeleton}>
          <SkeletonBlock width="30%" height={24} />
          <SkeletonBlock height={10} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="55%" />
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="50%" />
        </View>
      </Skeleton>
    </Card>
  );
}

function MeasuredUsage(): ReactNode {
  const storage = useStorage();
  const {
    value: usage,
    error,
    reload,
  } = useAsyncValue(useCallback(() => measureStorageUsage(storage), [storage]));
  // `DamageRow` explains this one.
  if (getFailure(error)?.code === 'databaseDamaged') return null;
  if (error !== null) {
    return <LoadFailure title="Storage wasn’t measured." error={error} onRetry={reload} />;
  }
  if (usage === undefined) return <UsageSkeleton />;
  return (
    <>
      <UsageChart usage={usage} />
      {usage.quarantineBytes > 0 && <QuarantineRows onDeleted={reload} />}
    </>
  );
}

export function StorageUsageCard(): ReactNode {
  return (
    <View style={styles.cards}>
      <DamageRow />
      <MeasuredUsage />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  card: { padding: SPACE.lg, gap: SPACE.md },
  skeleton: { gap: SPACE.lg + SPACE.xs },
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
