import type { Position } from '@offline-mapper/core/geo/types.ts';
import type { Feature } from '@offline-mapper/core/model/feature.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';
import type { PackagedLayer } from '@offline-mapper/core/model/packaged-layer.ts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../../hooks/use-action.ts';
import { useEntity } from '../../../hooks/use-entities.ts';
import { useFeatureEditor } from '../../../hooks/use-feature-editor.ts';
import { useHasRoomForIcons } from '../../../hooks/use-has-room-for-icons.ts';
import { useLocationAccess } from '../../../location/use-location-access.tsx';
import { ShareCoordinatesSheet } from '../../../sharing/ShareCoordinatesSheet.tsx';
import { useMapModeActions, useSheets, useToasts } from '../../../state/app-context.ts';
import { formatFeatureName } from '../../../text/features.ts';
import { Button } from '../../../ui/Button.tsx';
import { Icon, type IconComponent } from '../../../ui/Icon.tsx';
import { MenuSheet } from '../../../ui/MenuSheet.tsx';
import { useIsLargeText } from '../../../ui/primitives.ts';
import { useColors } from '../../../ui/theme.ts';
import { RADIUS, SIZE, SPACE } from '../../../ui/tokens.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useFeatureMenuItems } from './use-feature-menu-items.ts';

interface SquareButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function SquareButton({ icon, label, onPress }: SquareButtonProps): ReactNode {
  const backgroundColor = useColors().surfaceMuted;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.square, { backgroundColor }]}>
      <Icon icon={icon} size={20} />
    </Touchable>
  );
}

function NavigateButton({ featureId }: { featureId: string }): ReactNode {
  const { showError } = useToasts();
  const { setMode } = useMapModeActions();
  const ensureLocationAccess = useLocationAccess();
  const hasIcon = useHasRoomForIcons();

  async function startNavigation(): Promise<void> {
    if (!(await ensureLocationAccess())) return;
    setMode({ name: 'navigate', destination: { kind: 'feature', featureId } });
  }

  return (
    <Button
      label="Navigate"
      icon={hasIcon ? Navigation : undefined}
      variant="primary"
      style={styles.primaryButton}
      onPress={() => void startNavigation().catch(showError)}
    />
  );
}

function ShareButton({ name, position }: { name: string; position: Position }): ReactNode {
  const { showSheet } = useSheets();
  return (
    <SquareButton
      icon={Share}
      label="Share coordinates"
      onPress={() => showSheet(<ShareCoordinatesSheet name={name} position={position} />)}
    />
  );
}

interface FeatureActionsProps {
  feature: Feature;
  layer: Layer;
  /** The position that stands for the feature. */
  position: Position;
}

export function FeatureActions({ feature, layer, position }: FeatureActionsProps): ReactNode {
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const { editFeature } = useFeatureEditor();
  const menuItems = useFeatureMenuItems(feature, layer);
  const hasIcon = useHasRoomForIcons();
  const isLargeText = useIsLargeText();
  const edit = useAction(() => editFeature(feature.id).catch(showError));
  const name = formatFeatureName(layer, feature.attributes);

  return (
    <View style={styles.row}>
      <NavigateButton featureId={feature.id} />
      <View style={[styles.secondaryButtons, isLargeText && styles.ownRow]}>
        <Button
          label="Edit"
          icon={hasIcon ? Pencil : undefined}
          style={isLargeText && styles.growing}
          onPress={() => edit.run()}
        />
        <ShareButton name={name} position={position} />
        <SquareButton
          icon={Ellipsis}
          label="More actions"
          onPress={() =>
            showSheet(<MenuSheet title={name} subtitle={layer.name} items={menuItems} />)
          }
        />
      </View>
    </View>
  );
}

/** Nothing here writes, and a feature of a protected map cannot be shared. */
export function PackagedFeatureActions({
  feature,
  layer,
  position,
}: FeatureActionsProps & { layer: PackagedLayer }): ReactNode {
  const map = useEntity('maps', layer.mapId);
  return (
    <View style={styles.row}>
      <NavigateButton featureId={feature.id} />
      {map?.isProtected === false && (
        <ShareButton name={formatFeatureName(layer, feature.attributes)} position={position} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  primaryButton: { flexGrow: 1, paddingHorizontal: SPACE.md },
  secondaryButtons: { flexDirection: 'row', gap: SPACE.sm },
  ownRow: { width: '100%' },
  // Only in a row of its own: on a phone, a growing child makes its parent take the whole width.
  growing: { flexGrow: 1 },
  square: {
    width: SIZE.touchTarget,
    borderRadius: RADIUS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
