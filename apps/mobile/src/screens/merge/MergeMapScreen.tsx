import { listMergeShapes } from '@offline-mapper/core/merge/review.ts';
import type { MergeReview, ProjectFileSummary } from '@offline-mapper/core/model/merge.ts';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useStorage } from '../../state/app-context.ts';
import { formatNumber } from '../../text/numbers.ts';
import { Card } from '../../ui/Card.tsx';
import { ColorKeyList } from '../../ui/ColorKey.tsx';
import { LoadFailure } from '../../ui/LoadFailure.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Page } from '../../ui/Page.tsx';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';
import {
  CHANGE_LABELS,
  CHANGE_TYPES,
  describeChange,
  formatItemTitle,
  formatSide,
} from './merge-text.ts';
import {
  listConflictShapes,
  MERGE_SIDES,
  type ReviewShape,
  type ShapeType,
} from './review-shapes.ts';
import { ReviewMap } from './ReviewMap.tsx';
import { ShapeKey } from './ShapeKey.tsx';
import { useReviewMap } from './use-review-map.ts';

const LEGEND_ORDER = [...CHANGE_TYPES, 'conflict', ...MERGE_SIDES] as const;

function formatShapeType(type: ShapeType, file: ProjectFileSummary): string {
  if (type === 'local' || type === 'incoming') return formatSide(type, file);
  return type === 'conflict' ? 'Conflict' : CHANGE_LABELS[type];
}

/** Returns null when the map shows every shape. */
function describeSample(
  { shapeCount }: MergeReview,
  shapes?: readonly ReviewShape[],
): string | null {
  if (shapes === undefined || shapes.length >= shapeCount) return null;
  return `Showing ${formatNumber(shapes.length)} of ${formatNumber(shapeCount)}. The list has them all.`;
}

export function MergeMapScreen({ route }: ScreenProps<'MergeMap'>): ReactNode {
  const { review, change, conflict } = route.params;
  const storage = useStorage();
  const { height } = useWindowDimensions();
  const map = useReviewMap(review);
  const {
    value: shapes,
    error,
    reload,
  } = useAsyncValue(
    useCallback(async (): Promise<ReviewShape[]> => {
      if (conflict) return listConflictShapes(conflict);
      if (change?.geometry) return [{ type: change.type, geometry: change.geometry }];
      return listMergeShapes(storage, review);
    }, [storage, review, change, conflict]),
  );
  const item = change ?? conflict;
  const types = LEGEND_ORDER.filter((type) => shapes?.some((shape) => shape.type === type));
  const caption = change
    ? describeChange(change)
    : describeSample(review, conflict ? undefined : shapes);
  const footer = (
    <View style={styles.legend}>
      <ColorKeyList>
        {types.map((type) => (
          <ShapeKey
            key={type}
            type={type}
            label={formatShapeType(type, review.file)}
            color="text"
          />
        ))}
      </ColorKeyList>
      {caption !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={3} isCentered>
          {caption}
        </Text>
      )}
    </View>
  );

  function renderMap(): ReactNode {
    if (error !== null)
      return <LoadFailure title="The map didn’t load." error={error} onRetry={reload} />;
    if (shapes === undefined) {
      return (
        <Card style={styles.map}>
          <Skeleton label="Loading the map">
            <SkeletonBlock height={height} />
          </Skeleton>
        </Card>
      );
    }
    if (shapes.length === 0) {
      return (
        <Notice
          tone="neutral"
          title="These shapes are too detailed to show together"
          detail="Open them one by one from the list."
        />
      );
    }
    return (
      <Card style={styles.map}>
        <ReviewMap map={map} shapes={shapes} />
      </Card>
    );
  }

  return (
    <Page kind="detail" title={item ? formatItemTitle(item) : 'On the map'} footer={footer}>
      <View style={styles.content}>{renderMap()}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, marginHorizontal: SPACE.lg, marginVertical: SPACE.sm },
  map: { flex: 1 },
  legend: { minHeight: SPACE.xl, alignItems: 'center', gap: SPACE.xs },
});
