import { getFixPosition } from '@offline-mapper/core/model/fix.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import { findNextNearest } from '@offline-mapper/core/tracking/next-nearest.ts';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/use-action.ts';
import { useFreshFix } from '../../location/use-fresh-fix.ts';
import { useStorage, useToasts } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { useShowOnMap } from '../analysis/use-show-on-map.ts';

/** Starts navigation to the layer's nearest feature that needs a description. */
export function NextNearestButton({ layer }: { layer: Layer }): ReactNode {
  const storage = useStorage();
  const { showError } = useToasts();
  const { requestFix } = useFreshFix();
  const showOnMap = useShowOnMap();

  async function startNavigation(): Promise<void> {
    const fix = await requestFix();
    if (fix === null) return;
    const query = { layerId: layer.id, position: getFixPosition(fix), excludedIds: [] };
    const nearest = await findNextNearest(storage, query);
    if (nearest === null) return;
    const destination = { kind: 'feature', featureId: nearest.feature.id } as const;
    showOnMap(layer.projectId, { name: 'navigate', destination });
  }

  const { run, isRunning } = useAction(() => startNavigation().catch(showError));
  return (
    <Button
      label="Next nearest"
      icon={Navigation}
      variant="primary"
      isBusy={isRunning}
      onPress={() => run()}
    />
  );
}
