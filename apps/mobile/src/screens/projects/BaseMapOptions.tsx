import Earth from 'lucide-react-native/icons/earth';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMaps } from '../../hooks/use-entities.ts';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { RadioRow } from '../../ui/RadioRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { SPACE } from '../../ui/tokens.ts';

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
  const maps = useMaps().filter(({ id }) => id !== excludedMapId);
  return (
    <RowGroup role="radiogroup" aria-label="Base map">
      {maps.map((map) => (
        <RadioRow
          key={map.id}
          title={map.name}
          subtitle={map.isLocked ? 'Needs its password' : undefined}
          leading={<MapThumbnail map={map} style={styles.thumbnail} />}
          isSelected={map.id === selectedMapId}
          onPress={() => onSelect(map.id)}
        />
      ))}
      <RadioRow
        title="No base map"
        subtitle="Country outlines only"
        leading={<IconDisc icon={Earth} />}
        isSelected={selectedMapId === null}
        onPress={() => onSelect(null)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 44, height: 44, borderRadius: SPACE.md } });
