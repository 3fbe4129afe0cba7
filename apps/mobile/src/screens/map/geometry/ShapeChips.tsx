import { canStartHole, startHole, finishHole } from '@offline-mapper/core/geo/sketch-edits.ts';
import { getPath } from '@offline-mapper/core/geo/sketch.ts';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MapChip } from '../../../map/controls/MapChip.tsx';
import type { SketchStore } from '../../../map/drawing/sketch-store.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { SPACE } from '../../../ui/tokens.ts';

/** The edits that apply only at times, and so have no slot in the toolbar. */
export function ShapeChips({ store }: { store: SketchStore }): ReactNode {
  const { sketch, accuracyM } = useStore(store, (state) => state.current);
  const canRedo = useStore(store, (state) => state.redoStack.length > 0);
  const { editSketch, redo, removeActiveVertex } = store.getState();
  const isInHole = sketch.currentPath.pathIndex > 0;
  const hasCompleteRings = canStartHole(sketch);
  const isPathEmpty = getPath(sketch, sketch.currentPath).length === 0;
  const chips = [
    { label: 'Redo', icon: Redo2, isShown: canRedo, onPress: redo },
    {
      label: 'Remove point',
      icon: CircleMinus,
      isShown: sketch.geometryType === 'point' && sketch.isMultipart,
      onPress: removeActiveVertex,
    },
    {
      label: 'Add hole',
      icon: CircleDashed,
      isShown: !isInHole && hasCompleteRings,
      onPress: () => editSketch(startHole, accuracyM),
    },
    {
      label: isPathEmpty ? 'Cancel hole' : 'Finish hole',
      icon: isPathEmpty ? X : Check,
      isShown: isInHole && (hasCompleteRings || isPathEmpty),
      onPress: () => editSketch(finishHole, accuracyM),
    },
  ].filter(({ isShown }) => isShown);
  if (chips.length === 0) return null;
  return (
    <View style={styles.row}>
      {chips.map(({ label, icon, onPress }) => (
        <MapChip
          key={label}
          label={label}
          leading={<Icon icon={icon} size={18} />}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    marginTop: -SPACE.xs,
    pointerEvents: 'box-none',
  },
});
