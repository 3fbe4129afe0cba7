import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { CoordinateButtons } from '../../../location/CoordinateButtons.tsx';
import { useMapLayerGroup, useMapPress, useMapStore } from '../../../map/map-context.ts';
import { buildSelectionGroup } from '../../../map/style/selection.ts';
import { useMapModeActions } from '../../../state/app-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { SPACE } from '../../../ui/tokens.ts';
import { ModeLayout } from '../ModeLayout.tsx';
import { useLongPressPosition } from './use-long-press-position.ts';
import { usePositionActions } from './use-position-actions.ts';

/** Shows the coordinates of a long press, and what can be done there. */
export function PositionMode({ position }: { position: Position }): ReactNode {
  const mapStore = useMapStore();
  const { resetMode } = useMapModeActions();
  const { navigateTo, addPointAt } = usePositionActions();
  const text = useFormatter().formatPosition(position);

  useMapLayerGroup(
    'tool',
    useMemo(
      () => buildSelectionGroup('position', [{ type: 'Point', coordinates: position }]),
      [position],
    ),
  );
  useLongPressPosition();
  useMapPress('tap', () => {
    resetMode();
    return true;
  });

  return (
    <ModeLayout
      onFreeAreaChange={() => mapStore.getState().revealBounds(calculateBounds([position]))}
      sheet={
        <SheetPanel title={text} subtitle="Position on the map" onClose={resetMode}>
          <View style={styles.buttons}>
            <ButtonRow>
              <Button
                label="Navigate"
                icon={Navigation}
                variant="primary"
                onPress={() => navigateTo(position)}
              />
              <Button label="Add point" icon={MapPinPlus} onPress={() => addPointAt(position)} />
            </ButtonRow>
            <CoordinateButtons name="Position" position={position} />
          </View>
        </SheetPanel>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.sm } });
