import type { MergeConflict, MergeReview, MergeSide } from '@offline-mapper/core/model/merge.ts';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { useMeasurements } from '../../hooks/use-measurements.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ColorDot } from '../../ui/LayerTile.tsx';
import { useIsLargeText } from '../../ui/primitives.ts';
import { Text } from '../../ui/Text.tsx';
import { createStylesHook } from '../../ui/theme.ts';
import { RADIUS, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { formatConflictValue } from './conflict-text.ts';
import { MapPreview } from './MapPreview.tsx';
import { formatItemKind, formatItemTitle, formatSide, formatSubject } from './merge-text.ts';
import { listConflictShapes, MERGE_SIDES, toThumbnailShape } from './review-shapes.ts';
import { ShapeKey } from './ShapeKey.tsx';
import { useReviewMap } from './use-review-map.ts';

interface ConflictCardProps {
  review: MergeReview;
  conflict: MergeConflict;
  onResolve: (side: MergeSide) => void;
}

function SideOption({
  review,
  conflict,
  side,
  onResolve,
}: ConflictCardProps & { side: MergeSide }): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const value = conflict[side];
  const label = formatSide(side, review.file);
  const measurements = useMeasurements(value.kind === 'geometry' ? value.geometry : null);
  const text = formatConflictValue(value, conflict.property, useFormatter(), measurements);
  const isSelected = conflict.resolution === side;
  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${text}`}
      aria-checked={isSelected}
      onPress={() => onResolve(side)}
      style={[styles.option, !isLargeText && styles.rowOption, isSelected && styles.selectedOption]}
    >
      <View style={styles.optionHeader}>
        <ShapeKey type={value.kind === 'geometry' ? side : undefined} label={label} />
        <View style={styles.check}>{isSelected && <Icon icon={CircleCheck} size={18} />}</View>
      </View>
      <View style={styles.value}>
        {value.kind === 'color' && <ColorDot color={value.color} />}
        <Text
          variant={value.kind === 'empty' ? 'body' : 'bodyStrong'}
          color={value.kind === 'deleted' ? 'danger' : 'text'}
          style={styles.valueText}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

export function ConflictCard(props: ConflictCardProps): ReactNode {
  const { review, conflict } = props;
  const { local, incoming } = conflict;
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const map = useReviewMap(review);
  const shapes = useMemo(
    () => listConflictShapes({ local, incoming }).map((shape) => toThumbnailShape(shape, 7)),
    [local, incoming],
  );
  const title = formatItemTitle(conflict);
  const subject = formatSubject(conflict);
  // A feature's title is enough to know it by.
  const hasKind = conflict.table !== 'features' || conflict.title === null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading" numberOfLines={2} style={styles.headerText}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.headerText}>
          {hasKind ? `${formatItemKind(conflict)} · ${subject}` : subject}
        </Text>
      </View>
      {shapes.length > 0 && (
        <MapPreview
          label={`Compare both shapes of ${title}`}
          map={map}
          shapes={shapes}
          onPress={() => navigation.navigate('MergeMap', { review, conflict })}
          style={styles.map}
        />
      )}
      <View
        role="radiogroup"
        aria-label={`${title}, ${subject}`}
        style={[styles.options, !isLargeText && styles.optionRow]}
      >
        {MERGE_SIDES.map((side) => (
          <SideOption key={side} {...props} side={side} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { padding: 14, gap: 10 },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: SPACE.md,
    },
    headerText: { maxWidth: '100%' },
    map: { height: 150, borderRadius: RADIUS.input },
    options: { gap: SPACE.sm },
    optionRow: { flexDirection: 'row' },
    rowOption: { flex: 1 },
    option: {
      paddingHorizontal: SPACE.md,
      paddingVertical: 10,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
    // The thicker border takes its room from the padding, so that the text stays in place.
    selectedOption: {
      paddingHorizontal: SPACE.md - 1,
      paddingVertical: 9,
      borderWidth: 2,
      borderColor: colors.text,
    },
    optionHeader: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.xs },
    check: { width: 18 },
    value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    valueText: { flexShrink: 1 },
  }),
);
