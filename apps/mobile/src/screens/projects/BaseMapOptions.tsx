import type { ReactNode } from 'react';
import { useMaps } from '../../hooks/use-entities.ts';
import { useServices } from '../../services/context.ts';
import { describeMapFile } from '../../text/maps.ts';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { BaseMapTile } from './BaseMapTile.tsx';

interface BaseMapOptionsProps {
  /** Null selects "No base map", and undefined selects nothing. */
  selectedMapId: string | null | undefined;
  excludedMapId?: string;
  onSelect: (mapId: string | null) => void;
}

/** The catalog as a single choice, followed by "No base map". */
export function BaseMapOptions({
  selectedMapId,
  excludedMapId,
  onSelect,
}: BaseMapOptionsProps): ReactNode {
  const { clock } = useServices();
  const maps = useMaps().filter(({ id }) => id !== excludedMapId);
  return (
    <RowGroup role="radiogroup" aria-label="Base map">
      {maps.map((map) => (
        <RadioRow
          key={map.id}
          title={map.name}
          subtitle={map.isLocked ? 'Needs its password' : describeMapFile(map, clock.now())}
          leading={<BaseMapTile map={map} />}
          isSelected={map.id === selectedMapId}
          onPress={() => onSelect(map.id)}
        />
      ))}
      <RadioRow
        title="No base map"
        subtitle="Country outlines only"
        leading={<BaseMapTile map={undefined} />}
        isSelected={selectedMapId === null}
        onPress={() => onSelect(null)}
      />
    </RowGroup>
  );
}
