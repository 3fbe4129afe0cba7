import { listMergeShapes } from '@offline-mapper/core/merge/review.ts';
import type { ChangeType, MergeReview } from '@offline-mapper/core/model/merge.ts';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { choosePointRadius, sampleShapes } from '../../map/thumbnail/ShapeOverlay.tsx';
import { useStorage } from '../../state/app-context.ts';
import { formatNumber } from '../../text/numbers.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Measurement } from '../../ui/Measurement.tsx';
import { useIsLargeText } from '../../ui/primitives.ts';
import { Text } from '../../ui/Text.tsx';
import { SIZE, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsScreenLow } from '../../ui/use-is-screen-low.ts';
import { MapPreview } from './MapPreview.tsx';
import { CHANGE_TYPES, formatFileTitle } from './merge-text.ts';
import { toThumbnailShape } from './review-shapes.ts';
import { ShapeDot } from './ShapeKey.tsx';
import { useReviewMap } from './use-review-map.ts';

/** Four figures of this length do not fit in one row on a phone. */
const MIN_WIDE_COUNT = 10_000;

export interface SummaryFigure {
  label: string;
  count: number;
  /** The changes that the figure counts, which a tap lists. */
  type?: ChangeType;
}

export function createFigure(count: number, noun: string): SummaryFigure {
  return { label: count === 1 ? noun : `${noun}s`, count };
}

/** Counts the new photos, and the other attachments if there are any. */
export function listAttachmentFigures({
  attachmentCount,
  photoCount,
}: MergeReview): SummaryFigure[] {
  const fileCount = attachmentCount - photoCount;
  const photos = createFigure(photoCount, 'Photo');
  return fileCount > 0 ? [photos, createFigure(fileCount, 'File')] : [photos];
}

interface SummaryCardProps {
  review: MergeReview;
  figures: readonly SummaryFigure[];
}

/** Shows where the changes lie, who sent them and how many there are. */
export function SummaryCard({ review, figures }: SummaryCardProps): ReactNode {
  const storage = useStorage();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isScreenLow = useIsScreenLow();
  const map = useReviewMap(review);
  const { value: shapes } = useAsyncValue(
    useCallback(async () => {
      const sample = sampleShapes(await listMergeShapes(storage, review));
      const radius = choosePointRadius(sample.length);
      // Everything in a new project is new, so its own colours say more.
      return sample.map((shape) =>
        review.isNewProject ? { ...shape, radius } : toThumbnailShape(shape, radius),
      );
    }, [storage, review]),
  );
  const hasTwoColumns =
    isLargeText || (figures.length > 3 && figures.some(({ count }) => count >= MIN_WIDE_COUNT));
  const firstType = CHANGE_TYPES.find((type) => review.changeCounts[type] > 0);

  function showChanges(type: ChangeType): void {
    navigation.navigate('MergeChanges', { review, type });
  }

  function renderFigure({ label, count, type }: SummaryFigure): ReactNode {
    const content = (
      <>
        <View style={styles.count}>
          {type && <ShapeDot type={type} />}
          <Measurement quantity={{ value: formatNumber(count), unit: '' }} />
        </View>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </>
    );
    const style = [styles.figure, hasTwoColumns && styles.halfRow];
    const props = { 'aria-label': `${formatNumber(count)} ${label}`, style };
    return type && count > 0 ? (
      <Touchable key={label} {...props} onPress={() => showChanges(type)}>
        {content}
      </Touchable>
    ) : (
      <View key={label} {...props} accessible role="group">
        {content}
      </View>
    );
  }

  const title = (
    <Text variant="heading" numberOfLines={3} style={styles.titleText}>
      {formatFileTitle(review.file)}
    </Text>
  );
  return (
    <Card>
      <MapPreview
        label="Show on the map"
        map={map}
        shapes={shapes}
        onPress={review.bounds ? () => navigation.navigate('MergeMap', { review }) : undefined}
        style={isScreenLow ? styles.lowMap : styles.map}
      />
      {firstType ? (
        <Touchable onPress={() => showChanges(firstType)} style={styles.title}>
          {title}
          <View style={styles.link}>
            {!isLargeText && (
              <Text variant="captionStrong" color="textSecondary">
                List
              </Text>
            )}
            <Icon icon={ChevronRight} color="textSecondary" size={18} />
          </View>
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <View style={figures.length > 0 ? styles.figures : styles.noFigures}>
        {figures.map(renderFigure)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 140 },
  lowMap: { height: 80 },
  title: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  titleText: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 14,
  },
  noFigures: { height: SPACE.xs },
  figure: { flexGrow: 1, minWidth: SIZE.touchTarget },
  halfRow: { width: '45%' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
