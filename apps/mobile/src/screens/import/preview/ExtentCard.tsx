import type { ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import { getBoundsCenter, wrapBounds } from '@offline-mapper/core/geo/bounds.ts';
import { calculateDistanceM } from '@offline-mapper/core/geo/distance.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import { chooseLayerColor } from '@offline-mapper/core/import-export/import-dataset.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { MapThumbnail } from '../../../map/thumbnail/MapThumbnail.tsx';
import {
  choosePointRadius,
  sampleShapes,
  type ThumbnailShape,
} from '../../../map/thumbnail/ShapeOverlay.tsx';
import { joinPhrases } from '../../../text/phrases.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MAP_COLORS, SPACE } from '../../../ui/tokens.ts';
import { useIsScreenLow } from '../../../ui/use-is-screen-low.ts';
import { FORMAT_TEXTS } from '../../export/export-text.ts';
import { describeContent } from '../import-text.ts';

function listShapes({ layers, tracks }: ReadDataset, firstLayerIndex: number): ThumbnailShape[] {
  const shapes = sampleShapes([
    ...layers.flatMap((layer, index) => {
      const color = chooseLayerColor(layer, firstLayerIndex + index);
      return layer.sampleGeometries.map((geometry): ThumbnailShape => ({ geometry, color }));
    }),
    ...tracks.map(({ samplePositions }): ThumbnailShape => ({
      geometry: { type: 'LineString', coordinates: samplePositions },
      color: MAP_COLORS.track,
    })),
  ]);
  const radius = choosePointRadius(shapes.length);
  return shapes.map((shape) => ({ ...shape, radius }));
}

interface ExtentCardProps {
  fileName: string;
  dataset: ReadDataset;
  bounds: Bounds;
  map: BaseMap | undefined;
  /** The target's layer count, which decides the colours. */
  firstLayerIndex: number;
}

/** Shows what the file holds and where it lies. */
export function ExtentCard({
  fileName,
  dataset,
  bounds,
  map,
  firstLayerIndex,
}: ExtentCardProps): ReactNode {
  const formatter = useFormatter();
  const isScreenLow = useIsScreenLow();
  const shapes = useMemo(() => listShapes(dataset, firstLayerIndex), [dataset, firstLayerIndex]);
  const [west, south, east, north] = bounds;
  const diagonalM = calculateDistanceM([west, south], [east, north]);
  const extentText = `${joinQuantity(formatter.formatDistance(diagonalM))} across`;
  const center = formatter.formatPosition(getBoundsCenter(wrapBounds(bounds)));
  return (
    <Card>
      <MapThumbnail
        map={map}
        shapes={shapes}
        fit="detail"
        style={isScreenLow ? styles.lowThumbnail : styles.thumbnail}
      />
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {fileName}
          </Text>
          <Badge label={FORMAT_TEXTS[dataset.format].name} />
        </View>
        <Text variant="caption" color="textSecondary">
          {describeContent(dataset)}
          {diagonalM > 0 && ` · ${joinPhrases([extentText])}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {diagonalM > 0 ? 'Around' : 'At'} {center}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 168 },
  lowThumbnail: { height: 104 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
  texts: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: 2 },
});
