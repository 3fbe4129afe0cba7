import { useMemo } from 'react';
import { useAsyncValue } from '../hooks/use-async-value.ts';
import { useServices } from '../services/context.ts';
import { useColors } from '../ui/theme.ts';
import { useMapLayerGroup } from './map-context.ts';
import { buildWorldGroup, buildWorldLabelGroup } from './style/world.ts';

export function WorldLayer(): null {
  const colors = useColors();
  const { value: world } = useAsyncValue(useServices().loadWorldOverview);
  useMapLayerGroup(
    'world',
    useMemo(() => (world ? buildWorldGroup(world, colors) : null), [world, colors]),
  );
  useMapLayerGroup(
    'world',
    useMemo(() => (world ? buildWorldLabelGroup(world, colors) : null), [world, colors]),
  );
  return null;
}
