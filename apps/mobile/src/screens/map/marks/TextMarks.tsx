import {
  findCoveredMarkIds,
  MAX_MARK_TEXT_WIDTH_PX,
} from '@offline-mapper/core/collection/mark-geometry.ts';
import { projectToScreen } from '@offline-mapper/core/geo/mercator.ts';
import { getMarkFontSizePx, type Mark } from '@offline-mapper/core/model/mark.ts';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useMapState } from '../../../map/map-context.ts';
import { getMarkForegroundColor, getMarkOutlineColor } from '../../../map/style/marks.ts';
import { FONT_FAMILY, MAP_COLORS, SPACE } from '../../../ui/tokens.ts';

/** Each label is a view that moves on every frame. More than this would cover the map anyway. */
const MAX_LABEL_COUNT = 100;

const FRAME_WIDTH = MAX_MARK_TEXT_WIDTH_PX + SPACE.xxl;

/** A label whose centre is this far outside the map can still reach into it. */
const VIEW_MARGIN_PX = FRAME_WIDTH / 2;

const Label = memo(function Label({
  mark,
  isSelected,
}: {
  mark: Mark;
  isSelected: boolean;
}): ReactNode {
  const { color } = mark;
  const fontSize = getMarkFontSizePx(mark);
  return (
    <View
      style={[
        styles.plate,
        { backgroundColor: color, borderColor: getMarkOutlineColor(color) },
        isSelected && styles.selectedPlate,
      ]}
    >
      <Text
        // The mark's width sets the size, which hit testing relies on.
        allowFontScaling={false}
        style={[styles.text, { fontSize, color: getMarkForegroundColor(color) }]}
      >
        {mark.text}
      </Text>
    </View>
  );
});

/** Stands for a text that another would cover, until the user zooms in. */
function Dot({ mark: { color } }: { mark: Mark }): ReactNode {
  return (
    <View
      style={[styles.dot, { backgroundColor: color, borderColor: getMarkOutlineColor(color) }]}
    />
  );
}

interface TextMarksProps {
  /** Marks of other kinds are ignored. */
  marks: readonly Mark[];
  isSelected?: boolean;
}

/** Draws text marks as views, since the map's own labels lack most scripts. They take no touches. */
export function TextMarks({ marks, isSelected = false }: TextMarksProps): ReactNode {
  const camera = useMapState((state) => state.camera);
  const size = useMapState((state) => state.size);
  const labels = marks
    .flatMap((mark) =>
      mark.kind === 'text'
        ? { mark, ...projectToScreen(mark.geometry.coordinates, camera, size) }
        : [],
    )
    .filter(({ x, y }) => Math.min(x, y, size.width - x, size.height - y) > -VIEW_MARGIN_PX)
    .slice(-MAX_LABEL_COUNT);
  const coveredIds = findCoveredMarkIds(labels);
  return (
    <View style={styles.overlay}>
      {labels.map(({ mark, x, y }) => (
        <View
          key={mark.id}
          style={[
            styles.frame,
            !coveredIds.has(mark.id) && styles.aboveDots,
            { transform: [{ translateX: x }, { translateY: y }, { translateY: '-50%' }] },
          ]}
        >
          {coveredIds.has(mark.id) ? (
            <Dot mark={mark} />
          ) : (
            <Label mark={mark} isSelected={isSelected} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, isolation: 'isolate', pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    top: 0,
    left: -FRAME_WIDTH / 2,
    width: FRAME_WIDTH,
    alignItems: 'center',
  },
  aboveDots: { zIndex: 1 },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1.5 },
  plate: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: 10, borderWidth: 1.5 },
  selectedPlate: {
    borderColor: MAP_COLORS.ink,
    boxShadow: `0 0 0 5px ${MAP_COLORS.selection}`,
  },
  text: { fontFamily: FONT_FAMILY.semibold, textAlign: 'center' },
});
