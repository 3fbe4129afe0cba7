import {
  changeQueryLayer,
  removeValueCondition,
} from '@offline-mapper/core/analysis/feature-query.ts';
import { getFixPosition } from '@offline-mapper/core/model/fix.ts';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Funnel from 'lucide-react-native/icons/funnel';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { useFreshFix } from '../../location/use-fresh-fix.ts';
import { useSheets, useToasts } from '../../state/app-context.ts';
import { describeLayerContent } from '../../text/layers.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { LayerTile } from '../../ui/LayerTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { STATUS_LABELS } from '../analysis/analysis-text.ts';
import { LayerOptions } from '../layer/LayerOptions.tsx';
import { Chip } from './Chip.tsx';
import { FilterSheet } from './FilterSheet.tsx';
import type { QueryProps } from './query-props.ts';
import { describeSort, describeSpatialCondition, describeValueCondition } from './query-text.ts';
import { SortSheet } from './SortSheet.tsx';

function LayerSheet({ layer, query, onChange }: QueryProps): ReactNode {
  const { hideSheet } = useSheets();
  return (
    <Sheet title="Layer">
      <LayerOptions
        label="Layer"
        projectId={layer.projectId}
        selectedLayerId={layer.id}
        onSelect={(layerId) => {
          hideSheet();
          onChange(changeQueryLayer(query, layerId));
        }}
      />
    </Sheet>
  );
}

/** Shows the list's layer, sort order and filters, and changes them. */
export function QueryHeader(props: QueryProps): ReactNode {
  const { layer, query, onChange } = props;
  const formatter = useFormatter();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const { requestFix } = useFreshFix();

  async function sortByDistance(): Promise<void> {
    const fix = await requestFix();
    if (fix === null) return;
    const sort = { by: 'distance', origin: getFixPosition(fix), isDescending: false } as const;
    onChange({ ...query, sort });
  }

  return (
    <View style={styles.header}>
      <Card>
        <ListRow
          title={layer.name}
          subtitle={describeLayerContent(layer, formatter)}
          leading={<LayerTile layer={layer} />}
          trailing={<Icon icon={ChevronDown} color="textSecondary" />}
          onPress={() => showSheet(<LayerSheet {...props} />)}
        />
      </Card>
      <View style={styles.chips}>
        <Chip label="Filter" icon={Funnel} onPress={() => showSheet(<FilterSheet {...props} />)} />
        <Chip
          label={describeSort(query.sort)}
          accessibilityLabel={`Sort: ${describeSort(query.sort)}`}
          icon={ArrowUpDown}
          onPress={() =>
            showSheet(
              <SortSheet
                {...props}
                onSortByDistance={() => void sortByDistance().catch(showError)}
              />,
            )
          }
        />
        {query.spatial && (
          <Chip
            label={describeSpatialCondition(query.spatial, formatter)}
            onPress={() => onChange({ ...query, spatial: undefined })}
          />
        )}
        {query.status && (
          <Chip
            label={STATUS_LABELS[query.status]}
            onPress={() => onChange({ ...query, status: undefined })}
          />
        )}
        {query.values.map((condition) => (
          <Chip
            key={condition.fieldId}
            label={describeValueCondition(layer, condition)}
            onPress={() => onChange(removeValueCondition(query, condition.fieldId))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
