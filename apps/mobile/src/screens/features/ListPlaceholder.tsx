import type { Layer } from '@offline-mapper/core/model/layer.ts';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { describeError } from '../../text/errors.ts';
import { Card } from '../../ui/Card.tsx';
import { Explanation, type ExplanationProps } from '../../ui/Explanation.tsx';
import { GEOMETRY_ICONS } from '../../ui/LayerTile.tsx';
import { SkeletonRows } from '../../ui/Skeleton.tsx';

/** The header, the query's controls and the footer take about this much of the window. */
const SURROUNDING_HEIGHT = 430;

/** With less, the picture would push the message out of view. */
const MIN_HEIGHT_FOR_ART = 270;

interface ListPlaceholderProps {
  layer: Layer;
  isLoading: boolean;
  error: unknown;
}

function explainMissingRows(layer: Layer, error: unknown): ExplanationProps {
  if (error !== null) {
    const message = describeError(error).detail;
    return { icon: ListX, title: 'The list didn’t load.', message, isFailure: true };
  }
  if (layer.statistics.featureCount === 0) {
    return {
      icon: GEOMETRY_ICONS[layer.geometryType],
      title: 'Nothing in this layer yet.',
      message: 'Add features on the map, import a file, or choose another layer above.',
    };
  }
  return {
    icon: FunnelX,
    title: 'Nothing matches.',
    message: 'Remove a filter or choose another layer.',
  };
}

/** Replaces the rows while they load, when they fail to, and when there are none. */
export function ListPlaceholder({ layer, isLoading, error }: ListPlaceholderProps): ReactNode {
  // A list does not stretch its empty component.
  const minHeight = Math.max(0, useWindowDimensions().height - SURROUNDING_HEIGHT);
  if (isLoading && error === null) {
    return (
      <Card>
        <SkeletonRows label="Loading features" rowCount={6} />
      </Card>
    );
  }
  const { icon, ...texts } = explainMissingRows(layer, error);
  return (
    <View style={{ minHeight }}>
      <Explanation {...texts} icon={minHeight >= MIN_HEIGHT_FOR_ART ? icon : undefined} />
    </View>
  );
}
