import { fitCameraToMap, isMapInView } from '@offline-mapper/core/map-catalog/map-view.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapChip } from '../../map/controls/MapChip.tsx';
import { useMapState, useMapStore } from '../../map/map-context.ts';
import { UnlockSheet } from '../../protection/UnlockSheet.tsx';
import { useSheets } from '../../state/app-context.ts';
import { Icon } from '../../ui/Icon.tsx';

/** The way to a base map that cannot be seen, because it is locked or the view has left it. */
export function ZoomToMapChip({ map }: { map: BaseMap }): ReactNode {
  const mapStore = useMapStore();
  const { showSheet } = useSheets();
  const isInView = useMapState(({ settledCamera, size }) => isMapInView(map, settledCamera, size));
  if (isInView && !map.isLocked) return null;

  function zoomToMap(): void {
    const { size, padding, moveCamera } = mapStore.getState();
    moveCamera(fitCameraToMap(map, { size, padding }));
  }

  return (
    <View style={styles.container}>
      {map.isLocked ? (
        <MapChip
          label="Unlock base map"
          leading={<Icon icon={Lock} size={18} />}
          onPress={() => showSheet(<UnlockSheet map={map} />)}
        />
      ) : (
        <MapChip label="Zoom to map" leading={<Icon icon={Scan} size={18} />} onPress={zoomToMap} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
