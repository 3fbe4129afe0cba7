import { convertToGeometry } from '@offline-mapper/core/geo/sketch.ts';
import type { Geometry } from '@offline-mapper/core/geo/types.ts';
import { useNavigation } from '@react-navigation/native';
import Move from 'lucide-react-native/icons/move';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/use-action.ts';
import { useEntity } from '../../hooks/use-entities.ts';
import { useFeatureEditor } from '../../hooks/use-feature-editor.ts';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { useMeasurements } from '../../hooks/use-measurements.ts';
import { useOpenFeature } from '../../hooks/use-open-feature.ts';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { MAP_COLORS, RADIUS, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { getGeometryActionLabel } from '../map/feature-card/feature-text.ts';
import { useFormContext, useFormState } from './form-context.ts';

const SHAPE_STYLE = { color: MAP_COLORS.selection, outlineColor: MAP_COLORS.ink, radius: 7 };

/** Returns a point's coordinates, a line's length or a polygon's area. */
function useGeometrySummary(geometry: Geometry | null): string {
  const { formatPosition } = useFormatter();
  const [measurement] = useMeasurements(geometry);
  if (geometry === null) return '';
  if (geometry.type === 'Point') return formatPosition(geometry.coordinates);
  if (measurement === undefined) return 'Several points';
  return measurement.text === null ? 'Measuring…' : `${measurement.label} ${measurement.text}`;
}

/** Returns the draft's geometry once it has been touched, and the stored one until then. */
function useDraftLocation(): { geometry: Geometry | null; accuracyM: number | null } {
  const sketch = useFormState(({ draft }) => draft.sketch);
  const accuracyM = useFormState(({ draft }) => draft.accuracyM);
  const feature = useOpenFeature(useFormState(({ draft }) => draft.featureId));
  const geometry = useMemo(() => sketch && convertToGeometry(sketch), [sketch]);
  return sketch === null && feature ? feature : { geometry, accuracyM };
}

/** Shows where the feature is, and leads to the geometry step. */
export function LocationCard(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { showGeometry } = useFeatureEditor();
  const { layer, mediaStore } = useFormContext();
  const map = useEntity('maps', useEntity('projects', layer.projectId)?.mapId ?? null);
  const { geometry, accuracyM } = useDraftLocation();
  const shapes = useMemo(() => (geometry ? [{ geometry, ...SHAPE_STYLE }] : []), [geometry]);
  const summary = useGeometrySummary(geometry);
  const editGeometry = useAction(async () => {
    if (!(await mediaStore.getState().finishActivity())) return;
    showGeometry();
    navigation.goBack();
  });

  const actionLabel = getGeometryActionLabel(layer);
  const caption =
    accuracyM === null ? layer.name : `${formatter.formatAccuracy(accuracyM)} · ${layer.name}`;
  return (
    <Touchable
      aria-label={`${actionLabel}, ${summary}, ${caption}`}
      onPress={() => editGeometry.run()}
    >
      <Card style={styles.card}>
        <MapThumbnail map={geometry ? map : undefined} shapes={shapes} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{summary}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
        </View>
        <Icon icon={Move} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.sm,
    paddingRight: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.input - 2 },
  texts: { flex: 1 },
});
