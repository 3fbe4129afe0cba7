import { createFeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import { useFocusEffect } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useActiveLayer } from '../../hooks/use-active-layer.ts';
import { useLayers } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useAppContext } from '../../state/app-context.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Page } from '../../ui/Page.tsx';
import { FeatureListPage } from './FeatureListPage.tsx';

export function FeaturesScreen({ navigation, route }: ScreenProps<'Features'>): ReactNode {
  const { projectId } = route.params;
  const { locationStore, mapModeStore } = useAppContext();
  const layers = useLayers(projectId);
  const activeLayer = useActiveLayer(projectId);
  const [initialQuery] = useState(() => {
    const { suspendedQuery } = mapModeStore.getState();
    const isInProject = layers.some(({ id }) => id === suspendedQuery?.layerId);
    return isInProject ? suspendedQuery : activeLayer && createFeatureQuery(activeLayer.id);
  });
  const query = route.params.query ?? initialQuery;
  const layer = layers.find(({ id }) => id === query?.layerId);

  useEffect(() => mapModeStore.getState().setSuspendedQuery(null), [mapModeStore]);
  // Each row shows its distance from the user.
  useFocusEffect(useCallback(() => locationStore.getState().retainSensors(), [locationStore]));

  if (!query || layer === undefined) {
    return (
      <Page kind="detail" title="Features">
        <EmptyState
          icon={Layers}
          title="No layers yet."
          message="Add a layer with the Layers button on the map, or import a file."
        />
      </Page>
    );
  }
  return (
    <FeatureListPage
      layer={layer}
      query={query}
      onChange={(nextQuery) => navigation.setParams({ query: nextQuery })}
    />
  );
}
