import { createFeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import { useFocusEffect } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useActiveLayer } from '../../hooks/use-active-layer.ts';
import { useLayers } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useAppContext } from '../../state/app-context.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Page } from '../../ui/Page.tsx';
import { LayerManagerFooter } from '../map/layers/LayerManagerFooter.tsx';
import { FeatureListPage } from './FeatureListPage.tsx';

export function FeaturesScreen({ navigation, route }: ScreenProps<'Features'>): ReactNode {
  const { projectId } = route.params;
  const { locationStore, mapModeStore } = useAppContext();
  const layers = useLayers(projectId);
  const activeLayerId = useActiveLayer(projectId)?.id;
  const [resumedQuery] = useState(() => {
    const { suspendedQuery } = mapModeStore.getState();
    return layers.some(({ id }) => id === suspendedQuery?.layerId) ? suspendedQuery : null;
  });
  const activeLayerQuery = useMemo(
    () => (activeLayerId === undefined ? null : createFeatureQuery(activeLayerId)),
    [activeLayerId],
  );
  const query = route.params.query ?? resumedQuery ?? activeLayerQuery;
  const layer = layers.find(({ id }) => id === query?.layerId);

  useEffect(() => mapModeStore.getState().setSuspendedQuery(null), [mapModeStore]);
  // Each row shows its distance from the user.
  useFocusEffect(useCallback(() => locationStore.getState().retainSensors(), [locationStore]));

  if (!query || layer === undefined) {
    return (
      <Page kind="detail" title="Features" footer={<LayerManagerFooter projectId={projectId} />}>
        <EmptyState
          icon={Layers}
          title="No layers yet."
          message="Features are collected in layers. Create one, or import a file."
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
