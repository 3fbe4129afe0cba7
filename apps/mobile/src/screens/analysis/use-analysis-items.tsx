import { createFeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import type { SpatialCondition } from '@offline-mapper/core/analysis/spatial-matches.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import { findTargetLayer, type Layer } from '@offline-mapper/core/model/layer.ts';
import { useNavigation } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import Radius from 'lucide-react-native/icons/radius';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useLayers } from '../../hooks/use-entities.ts';
import { useSheets } from '../../state/app-context.ts';
import { formatFeatureName } from '../../text/features.ts';
import type { MenuItem } from '../../ui/MenuSheet.tsx';
import { DistanceSheet } from './DistanceSheet.tsx';
import { useBuffer } from './use-buffer.tsx';

/** Returns the Feature Card's menu entries that list related features or buffer this one. */
export function useAnalysisItems(feature: Feature, layer: Layer): MenuItem[] {
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const layers = useLayers(layer.projectId);
  const startBuffer = useBuffer();
  const featureName = formatFeatureName(layer, feature.attributes);

  function listMatches(condition: SpatialCondition): void {
    // Points are what people most often count in or near something. The list can switch layer.
    const listedLayer = findTargetLayer(layers, layer.id, 'point') ?? layer;
    navigation.navigate('Features', {
      projectId: layer.projectId,
      query: { ...createFeatureQuery(listedLayer.id), spatial: { condition, featureName } },
    });
  }

  const insideItem: MenuItem = {
    icon: SquareDashed,
    label: 'Features inside',
    detail: 'Lists what lies in this polygon',
    onPress: () => listMatches({ kind: 'inside', featureId: feature.id }),
  };
  return [
    ...(layer.geometryType === 'polygon' ? [insideItem] : []),
    {
      icon: Radar,
      label: 'Features nearby',
      detail: 'Lists what lies within a distance',
      onPress: () =>
        showSheet(
          <DistanceSheet
            title="Features nearby"
            subtitle={featureName}
            message="Lists the features that have any part within this distance."
            submitLabel="Find features"
            minDistanceM={0}
            onSubmit={(distanceM) =>
              listMatches({ kind: 'withinDistance', featureId: feature.id, distanceM })
            }
          />,
        ),
    },
    {
      icon: Radius,
      label: 'Buffer',
      detail: 'Draws a zone around it, in a new layer',
      onPress: () => startBuffer({ layer, featureIds: [feature.id], name: featureName }),
    },
  ];
}
