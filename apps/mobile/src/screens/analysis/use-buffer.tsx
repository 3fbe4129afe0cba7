import { bufferLayer, MIN_BUFFER_DISTANCE_M } from '@offline-mapper/core/analysis/buffer-layer.ts';
import { createFeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import { getFailure } from '@offline-mapper/core/model/errors.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { MAX_NAME_LENGTH } from '@offline-mapper/core/model/name.ts';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { useProgressTask } from '../../hooks/use-progress-task.tsx';
import { useAppContext, useSheets } from '../../state/app-context.ts';
import { describeError, isCancellation, type Message } from '../../text/errors.ts';
import { formatFeatureCount } from './analysis-text.ts';
import { DistanceSheet } from './DistanceSheet.tsx';
import { useShowOnMap } from './use-show-on-map.ts';

const TOO_WIDE_MESSAGE: Message = {
  title: 'This buffer can’t be drawn.',
  detail: 'It would be too wide, or too near a pole. Try a shorter distance or smaller features.',
};

export interface BufferSource {
  layer: Layer;
  /** Without it the whole layer is buffered. */
  featureIds?: readonly string[];
  /** Of the feature or the layer. The new layer is named after it. */
  name: string;
}

function describeBufferError(error: unknown): Message {
  const isTooWide = getFailure(error)?.code === 'invalidGeometry';
  return isTooWide ? TOO_WIDE_MESSAGE : describeError(error);
}

function buildLayerName(sourceName: string, distanceText: string): string {
  const suffix = `, ${distanceText} buffer`;
  return sourceName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Returns a function that asks for a distance, adds the buffer layer and shows it on the map. */
export function useBuffer(): (source: BufferSource) => void {
  const { storage, diagnostics } = useAppContext();
  const { distanceUnit } = useFormatter();
  const { showSheet } = useSheets();
  const runWithProgress = useProgressTask();
  const showOnMap = useShowOnMap();

  async function createBuffer(
    source: BufferSource,
    distanceM: number,
    text: string,
  ): Promise<void> {
    const { layer, featureIds } = source;
    const name = buildLayerName(source.name, `${text} ${distanceUnit.symbol}`);
    try {
      const layerId = await runWithProgress(
        { title: 'Drawing the buffer', subtitle: name },
        (options) =>
          bufferLayer(storage, { layerId: layer.id, featureIds, distanceM, name }, options),
      );
      const query = createFeatureQuery(layerId);
      showOnMap(layer.projectId, { name: 'result', query, filter: { layerId } });
    } catch (error) {
      if (isCancellation(error)) return;
      diagnostics.recordError(error);
      requestDistance(source, { initialText: text, failure: describeBufferError(error) });
    }
  }

  function requestDistance(
    source: BufferSource,
    failedAttempt?: { initialText: string; failure: Message },
  ): void {
    const { layer, featureIds, name } = source;
    const featureCount = featureIds?.length ?? layer.statistics.featureCount;
    showSheet(
      <DistanceSheet
        {...failedAttempt}
        title="Buffer"
        subtitle={`${name} · ${formatFeatureCount(layer, featureCount)}`}
        message="Adds a layer with a polygon around each feature, carrying that feature’s values."
        submitLabel="Create buffer"
        minDistanceM={MIN_BUFFER_DISTANCE_M}
        onSubmit={(distanceM, text) => void createBuffer(source, distanceM, text)}
      />,
    );
  }

  return requestDistance;
}
