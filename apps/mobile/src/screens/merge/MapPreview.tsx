import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import type { ThumbnailShape } from '../../map/thumbnail/ShapeOverlay.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface MapPreviewProps {
  label: string;
  map: BaseMap | undefined;
  /** Memoized, and undefined while they load. */
  shapes: readonly ThumbnailShape[] | undefined;
  /** Without it the preview is only a picture. */
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the full map. */
export function MapPreview({ label, map, shapes, onPress, style }: MapPreviewProps): ReactNode {
  const thumbnail = <MapThumbnail map={map} shapes={shapes ?? null} fit="detail" style={style} />;
  if (onPress === undefined) return thumbnail;
  return (
    <Touchable aria-label={label} onPress={onPress}>
      {thumbnail}
      <View style={styles.corner}>
        <IconDisc icon={Maximize} size={32} background="surface" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
});
