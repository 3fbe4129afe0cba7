import { getCompassPoint } from '@offline-mapper/core/geo/bearing.ts';
import { findLabelPosition } from '@offline-mapper/core/geo/label-position.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import Flag from 'lucide-react-native/icons/flag';
import Arrow from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useEntities, useEntity } from '../../../hooks/use-entities.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { MapChip } from '../../../map/controls/MapChip.tsx';
import { useMapStore } from '../../../map/map-context.ts';
import { useAppContext, useLocation } from '../../../state/app-context.ts';
import { formatFeatureName } from '../../../text/features.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { useGuidance } from '../navigate/use-guidance.ts';
import { useLandmarkIds } from './use-landmark-ids.ts';

function LandmarkChip({ feature }: { feature: Feature }): ReactNode {
  const formatter = useFormatter();
  const mapStore = useMapStore();
  const { mapModeStore } = useAppContext();
  const layer = useEntity('layers', feature.layerId);
  const hasSignal = useLocation((state) => state.hasSignal);
  const guidance = useGuidance(feature.geometry);
  if (layer === undefined) return null;

  /** Opening the card would end the tool in use, so then the map only moves. */
  function showLandmark(): void {
    const { mode, setMode } = mapModeStore.getState();
    if (mode.name === 'browse') setMode({ name: 'feature', featureId: feature.id });
    else mapStore.getState().showPosition(findLabelPosition(feature.geometry));
  }

  const name = formatFeatureName(layer, feature.attributes);
  const directionText =
    guidance && hasSignal
      ? `${joinQuantity(formatter.formatDistance(guidance.distanceM))} ${getCompassPoint(guidance.bearingDeg)}`
      : 'No GPS';
  return (
    <View style={styles.chip}>
      <MapChip
        label={name}
        accessibilityLabel={`Landmark ${name}, ${directionText}`}
        leading={
          guidance?.arrow && hasSignal ? (
            <View style={{ transform: [{ rotate: `${guidance.arrow.angleDeg}deg` }] }}>
              <Icon icon={Arrow} color="location" size={18} />
            </View>
          ) : (
            <Icon icon={Flag} size={18} />
          )
        }
        trailing={
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.direction}
          >
            {directionText}
          </Text>
        }
        onPress={showLandmark}
      />
    </View>
  );
}

/** The direction and distance of each pinned feature, in every mode of the map. */
export function LandmarkChips(): ReactNode {
  const landmarkIds = useLandmarkIds();
  const features = useEntities('features').filter(({ id }) => landmarkIds.includes(id));
  if (features.length === 0) return null;
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {features.map((feature) => (
          <LandmarkChip key={feature.id} feature={feature} />
        ))}
      </ScrollView>
    </View>
  );
}

// A scroll view clips its content, so it is larger than the row by the reach of the chips' shadow.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginHorizontal: -SPACE.md,
    marginVertical: -SPACE.sm,
    pointerEvents: 'box-none',
  },
  scroll: { flexGrow: 0 },
  content: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  chip: { maxWidth: 260 },
  direction: { fontVariant: ['tabular-nums'] },
});
