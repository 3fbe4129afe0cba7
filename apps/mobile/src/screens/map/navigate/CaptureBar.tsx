import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import { createStylesHook } from '../../../ui/theme.ts';
import { FLOATING_SHADOW, RADIUS, SPACE } from '../../../ui/tokens.ts';
import { CameraPointItem } from '../camera-point/CameraPointItem.tsx';
import { useQuickPoint } from '../quick-point/use-quick-point.tsx';

/** Camera Point and Quick Point in the row of chips, since the sheet takes the toolbar's space. */
export function CaptureBar(): ReactNode {
  const { capturePoint, isWaiting } = useQuickPoint();
  return (
    <View role="toolbar" style={useStyles().bar}>
      <CameraPointItem />
      <ToolbarItem
        icon={MapPinPlus}
        label="Quick Point"
        isBusy={isWaiting}
        onPress={capturePoint}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: {
      // It fills the row on a phone, and leaves the accuracy chip whole on a small one.
      flexBasis: 120,
      flexGrow: 1,
      maxWidth: 216,
      minHeight: 56,
      flexDirection: 'row',
      paddingRight: SPACE.sm,
      borderRadius: RADIUS.card,
      backgroundColor: colors.toolbar,
      boxShadow: FLOATING_SHADOW,
    },
  }),
);
