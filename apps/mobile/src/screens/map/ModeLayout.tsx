import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Attribution } from '../../map/controls/Attribution.tsx';
import { FollowButton } from '../../map/controls/FollowButton.tsx';
import { ScaleBar } from '../../map/controls/ScaleBar.tsx';
import { useMapState, useMapStore } from '../../map/map-context.ts';
import { RecordingBanner } from '../../recording/RecordingBanner.tsx';
import { ScreenToast } from '../../ui/Toast.tsx';
import { SIZE, SPACE } from '../../ui/tokens.ts';
import { LandmarkChips } from './landmarks/LandmarkChips.tsx';
import { useOpenProject } from './project-context.ts';
import { ZoomToMapChip } from './ZoomToMapChip.tsx';

/** On a screen that is wider than tall, a sheet stands beside the map at up to this width. */
const MAX_SIDE_SHEET_WIDTH = 380;
const MAX_SIDE_SHEET_FRACTION = 0.56;

/** The panels at the top span a phone in landscape, but not a tablet. */
const MAX_LANDSCAPE_PANEL_WIDTH = 840;
const MAX_LANDSCAPE_TOOLBAR_WIDTH = 520;
/** A wider toast would reach the map's centre, where the user's position is. */
const MAX_LANDSCAPE_TOAST_WIDTH = 340;
/** With less room beside the chips, the toolbar wraps onto a row of its own. */
const MIN_LANDSCAPE_TOOLBAR_WIDTH = 366;

interface ModeLayoutProps {
  /** Below the status bar. */
  top?: ReactNode;
  /** `MapChip`s, in a row that ends with the follow button. */
  chips?: ReactNode;
  toolbar?: ReactNode;
  /** A `SheetPanel`, which leaves the map usable. */
  sheet?: ReactNode;
  /** Called with the uncovered area's first layout and after each change, once `padding` is set. */
  onFreeAreaChange?: () => void;
}

/** Arranges a mode's controls over the map, and tells the map which edges they cover. */
export function ModeLayout({
  top,
  chips,
  toolbar,
  sheet,
  onFreeAreaChange,
}: ModeLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const mapStore = useMapStore();
  const { map } = useOpenProject();
  const size = useMapState((state) => state.size);
  const isLandscape = size.width > size.height;
  const hasSideSheet = Boolean(sheet) && isLandscape;
  const hasBottomSheet = Boolean(sheet) && !hasSideSheet;

  const [freeArea, setFreeArea] = useState<LayoutRectangle | null>(null);
  const sideSheetWidth = Math.min(MAX_SIDE_SHEET_WIDTH, size.width * MAX_SIDE_SHEET_FRACTION);
  const left = hasSideSheet ? insets.left + sideSheetWidth : 0;
  const notifyChange = useEffectEvent(() => onFreeAreaChange?.());

  // After a rotation the map's size and the free area are measured in either order.
  useEffect(() => {
    if (freeArea === null) return;
    const bottom = size.height - freeArea.y - freeArea.height;
    mapStore.setState({ padding: { top: freeArea.y, right: 0, bottom, left } });
    notifyChange();
  }, [mapStore, freeArea, size, left]);

  const controlsInsets = {
    paddingTop: insets.top + SPACE.sm,
    paddingBottom: hasBottomSheet ? SPACE.sm : Math.max(insets.bottom, SPACE.md),
  };
  return (
    <View
      style={[
        styles.root,
        hasSideSheet && styles.sideRoot,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.controls, !isLandscape && styles.column, controlsInsets]}>
        <View style={[styles.stack, isLandscape && landscapeStyles.top]}>
          {top}
          <RecordingBanner isOverMap />
          <LandmarkChips />
        </View>
        <View
          style={styles.freeArea}
          onLayout={({ nativeEvent }) => setFreeArea(nativeEvent.layout)}
        >
          {map && <ZoomToMapChip map={map} />}
          <View style={styles.spacer} />
          <View style={[styles.stack, isLandscape && landscapeStyles.toast]}>
            <ScreenToast />
          </View>
        </View>
        <View style={styles.captions}>
          <ScaleBar />
          <Attribution text={map ? (map.attribution ?? map.name) : 'Made with Natural Earth'} />
        </View>
        {chips || toolbar ? (
          <View style={[styles.stack, isLandscape && landscapeStyles.bottom]}>
            {chips ? (
              <View style={[styles.chips, isLandscape && landscapeStyles.chips]}>
                {chips}
                <View style={styles.followButton}>
                  <FollowButton />
                </View>
              </View>
            ) : null}
            {toolbar ? (
              <View style={[styles.stack, isLandscape && landscapeStyles.toolbar]}>{toolbar}</View>
            ) : null}
          </View>
        ) : null}
      </View>
      {sheet ? (
        <View
          style={
            hasSideSheet
              ? [styles.sideSheet, { width: sideSheetWidth, paddingTop: insets.top + SPACE.sm }]
              : styles.bottomSheet
          }
        >
          {sheet}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  sideRoot: { flexDirection: 'row-reverse' },
  controls: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md, pointerEvents: 'box-none' },
  // On a tablet the controls form one column, as wide as a sheet.
  column: { width: '100%', maxWidth: SIZE.maxContentWidth, alignSelf: 'center' },
  stack: { gap: SPACE.sm, pointerEvents: 'box-none' },
  // Where there is too little room, a toast overflows upwards and so stays clear of the sheet.
  freeArea: { flex: 1, justifyContent: 'flex-end', gap: SPACE.sm, pointerEvents: 'box-none' },
  spacer: { flexGrow: 1, pointerEvents: 'none' },
  captions: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.lg,
    pointerEvents: 'box-none',
  },
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  followButton: { marginLeft: 'auto' },
  bottomSheet: { maxHeight: '68%', pointerEvents: 'box-none' },
  sideSheet: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

// Height is scarce, so the chips and the toolbar share a row.
const landscapeStyles = StyleSheet.create({
  top: { maxWidth: MAX_LANDSCAPE_PANEL_WIDTH },
  toast: { width: '100%', maxWidth: MAX_LANDSCAPE_TOAST_WIDTH },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  chips: { flexGrow: 1, maxWidth: '100%' },
  // It takes the row's spare width before the chips do.
  toolbar: {
    flexBasis: MIN_LANDSCAPE_TOOLBAR_WIDTH,
    flexGrow: 100,
    maxWidth: MAX_LANDSCAPE_TOOLBAR_WIDTH,
  },
});
