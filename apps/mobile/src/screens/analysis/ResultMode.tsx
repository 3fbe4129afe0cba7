import type { FeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import { listPositions } from '@offline-mapper/core/geo/geometry.ts';
import {
  countFeatures,
  readFeatureBounds,
  readFeatureGeometries,
  type FeatureFilter,
} from '@offline-mapper/core/storage/feature-list.ts';
import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useEntity } from '../../hooks/use-entities.ts';
import { useMapLayerGroup, useMapStore } from '../../map/map-context.ts';
import { buildSearchResultGroup } from '../../map/style/search-results.ts';
import { buildSelectionGroup } from '../../map/style/selection.ts';
import { useMapModeActions, useStorage } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorNotice } from '../../ui/ErrorNotice.tsx';
import { SheetPanel } from '../../ui/SheetPanel.tsx';
import { useFeatureTap } from '../map/feature-card/use-feature-tap.tsx';
import { ModeLayout } from '../map/ModeLayout.tsx';
import { useOpenProject } from '../map/project-context.ts';
import { formatFeatureCount } from './analysis-text.ts';

/** A larger result is framed but not highlighted, because it goes to the map as one source. */
const MAX_HIGHLIGHT_VERTEX_COUNT = 20_000;

interface ResultModeProps {
  query: FeatureQuery;
  filter: FeatureFilter;
}

/** Frames and highlights the features of a list or of a new buffer layer. */
export function ResultMode({ query, filter }: ResultModeProps): ReactNode {
  const storage = useStorage();
  const navigation = useNavigation();
  const mapStore = useMapStore();
  const { resetMode } = useMapModeActions();
  const { projectId } = useOpenProject();
  const layer = useEntity('layers', filter.layerId);
  const { value: result, error } = useAsyncValue(
    useCallback(async () => {
      if (layer === undefined) return undefined;
      const [count, bounds, geometries] = await Promise.all([
        countFeatures(storage, filter),
        readFeatureBounds(storage, filter),
        readFeatureGeometries(storage, filter, MAX_HIGHLIGHT_VERTEX_COUNT),
      ]);
      const highlight =
        geometries &&
        (layer.geometryType === 'point'
          ? buildSearchResultGroup(geometries.flatMap(listPositions))
          : buildSelectionGroup('result-shapes', geometries));
      const countText = formatFeatureCount(layer, count);
      const subtitle = highlight ? countText : `${countText} · Too many to highlight`;
      return { bounds, highlight, subtitle };
    }, [storage, layer, filter]),
  );
  const bounds = result?.bounds;
  const frameResult = useCallback(() => {
    if (bounds) mapStore.getState().showBounds(bounds);
  }, [mapStore, bounds]);

  useEffect(frameResult, [frameResult]);
  useFeatureTap();
  useMapLayerGroup('tool', result?.highlight ?? null);

  return (
    <ModeLayout
      onFreeAreaChange={frameResult}
      sheet={
        <SheetPanel
          title={layer?.name ?? 'Features'}
          subtitle={result?.subtitle ?? (error === null ? 'Loading…' : undefined)}
          onClose={resetMode}
        >
          <ErrorNotice error={error} />
          <Button
            label="Show list"
            icon={List}
            onPress={() => navigation.navigate('Features', { projectId, query })}
          />
        </SheetPanel>
      }
    />
  );
}
