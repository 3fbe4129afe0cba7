import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import Earth from 'lucide-react-native/icons/earth';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { SPACE } from '../../ui/tokens.ts';

/** The picture at the start of a base map's row. An undefined `map` means "No base map". */
export function BaseMapTile({ map }: { map: BaseMap | undefined }): ReactNode {
  return map ? <MapThumbnail map={map} style={styles.thumbnail} /> : <IconDisc icon={Earth} />;
}

const styles = StyleSheet.create({ thumbnail: { width: 44, height: 44, borderRadius: SPACE.md } });
