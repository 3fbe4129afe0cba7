import { listMergeShapes } from '@offline-mapper/core/merge/review.ts';
import type { ProjectFileSummary } from '@offline-mapper/core/model/merge.ts';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useStorage } from '../../state/app-context.ts';
import { Card } from '../../ui/Card.tsx';
import { ColorKeyList } from '../../ui/ColorKey.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { Page } from '../../ui/Page.tsx';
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

export function MergeMapScreen({ route }: ScreenProps<'MergeMap'>): ReactNode {
  const { review, change, conflict } = route.params;
  const storage = useStorage();
  const map = useReviewMap(review);
  const { value: shapes = [], error } = useAsyncValue(
    useCallback(async (): Promise<ReviewShape[]> => {
      if (conflict) return listConflictShapes(conflict);
      if (change?.geometry) return [{ type: change.type, geometry: change.geometry }];
      return listMergeShapes(storage, review);
    }, [storage, review, change, conflict]),
  );
  const item = change ?? conflict;
  const types = LEGEND_ORDER.filter((type) => shapes.some((shape) => shape.type === type));
  const footer = (
    <View style={styles.legend}>
      <ErrorNotice error={error} />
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
      {change && (
        <Text variant="caption" color="textSecondary" numberOfLines={3} isCentered>
          {describeChange(change)}
        </Text>
      )}
    </View>
  );
  return (
    <Page kind="detail" title={item ? formatItemTitle(item) : 'On the map'} footer={footer}>
      <Card style={styles.map}>{shapes.length > 0 && <ReviewMap map={map} shapes={shapes} />}</Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
  legend: { minHeight: SPACE.xl, alignItems: 'center', gap: SPACE.xs },
});
