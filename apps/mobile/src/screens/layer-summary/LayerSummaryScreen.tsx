import {
  createFeatureQuery,
  setValueCondition,
} from '@offline-mapper/core/analysis/feature-query.ts';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Radius from 'lucide-react-native/icons/radius';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Page, PageScrollView } from '../../ui/Page.tsx';
import { useBuffer } from '../analysis/use-buffer.tsx';
import { ChoiceChart } from './ChoiceChart.tsx';
import { NumberCards } from './NumberCards.tsx';
import { TotalsCard } from './TotalsCard.tsx';

export function LayerSummaryScreen({ navigation, route }: ScreenProps<'LayerSummary'>): ReactNode {
  const layer = useEntity('layers', route.params.layerId);
  const startBuffer = useBuffer();

  if (layer === undefined || layer.statistics.featureCount === 0) {
    return (
      <Page kind="detail" title="Summary">
        <EmptyState
          icon={ChartBar}
          title="Nothing to sum up yet."
          message="Add features to this layer, and their totals and charts appear here."
        />
      </Page>
    );
  }
  return (
    <Page
      kind="detail"
      title="Summary"
      footer={
        <Button
          label="Buffer this layer"
          icon={Radius}
          onPress={() => startBuffer({ layer, name: layer.name })}
        />
      }
    >
      <PageScrollView>
        <TotalsCard layer={layer} />
        <ChoiceChart
          layer={layer}
          onSelect={(condition) =>
            navigation.popTo('Features', {
              projectId: layer.projectId,
              query: setValueCondition(createFeatureQuery(layer.id), condition),
            })
          }
        />
        <NumberCards layer={layer} />
      </PageScrollView>
    </Page>
  );
}
