import { fitCameraToMap, isMapInView } from '@offline-mapper/core/map-catalog/map-view.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapChip } from '../../map/controls/MapChip.tsx';
import { useMapState, useMapStore } from '../../map/map-context.ts';
import { Icon } from '../../ui/Icon.tsx';

/** Appears when the view has left the base map. */
export function ZoomToMapChip({ map }: { map: BaseMap }): ReactNode {
  const mapStore = useMapStore();
  const isInView = useMapState(({ settledCamera, size }) => isMapInView(map, settledCamera, size));
  if (isInView) return null;

  function zoomToMap(): void {
    const { size, padding, moveCamera } = mapStore.getState();
    moveCamera(fitCameraToMap(map, { size, padding }));
  }

  return (
    <View style={styles.container}>
      <MapChip label="Zoom to map" leading={<Icon icon={Scan} size={18} />} onPress={zoomToMap} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
