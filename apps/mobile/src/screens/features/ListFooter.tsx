import {
  createFeatureQuery,
  type FeatureList,
} from '@offline-mapper/core/analysis/feature-query.ts';
import FileInput from 'lucide-react-native/icons/file-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { useShowOnMap } from '../analysis/use-show-on-map.ts';
import { useDataImport } from '../import/use-data-import.ts';
import type { QueryProps } from './query-props.ts';

interface ListFooterProps extends QueryProps {
  /** Undefined while it loads. */
  list: FeatureList | undefined;
  hasFailed: boolean;
  onStartSelection: () => void;
}

/** The actions on the listed features or, when there are none, the way to get some. */
export function ListFooter({
  layer,
  query,
  onChange,
  list,
  hasFailed,
  onStartSelection,
}: ListFooterProps): ReactNode {
  const showOnMap = useShowOnMap();
  const { pickData } = useDataImport();
  const { projectId } = layer;

  if (hasFailed) {
    // A new query object loads the list again.
    return <Button label="Try again" variant="primary" onPress={() => onChange({ ...query })} />;
  }
  if (layer.statistics.featureCount === 0) {
    return <Button label="Import data" icon={FileInput} onPress={() => pickData({ projectId })} />;
  }
  if (list?.totalCount === 0) {
    return (
      <Button
        label="Clear filters"
        variant="primary"
        onPress={() => onChange({ ...createFeatureQuery(layer.id), sort: query.sort })}
      />
    );
  }
  return (
    <ButtonRow>
      <Button label="Select" icon={ListChecks} isDisabled={!list} onPress={onStartSelection} />
      <Button
        label="Show on map"
        icon={MapIcon}
        variant="primary"
        isDisabled={!list}
        onPress={() => list && showOnMap(projectId, { name: 'result', query, filter: list.filter })}
      />
    </ButtonRow>
  );
}
