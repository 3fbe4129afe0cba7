import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import Copy from 'lucide-react-native/icons/copy';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactNode } from 'react';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useMapLayerGroup, useMapPress, useMapStore } from '../../../map/map-context.ts';
import { buildSelectionGroup } from '../../../map/style/selection.ts';
import { ShareCoordinatesSheet } from '../../../sharing/ShareCoordinatesSheet.tsx';
import { useCopyCoordinates } from '../../../sharing/use-copy-coordinates.ts';
import { useMapModeActions, useSheets } from '../../../state/app-context.ts';
import { Button } from '../../../ui/Button.tsx';
import { ButtonRow } from '../../../ui/ButtonRow.tsx';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { useLongPressPosition } from './use-long-press-position.ts';
import { usePositionActions } from './use-position-actions.ts';

/** Shows the coordinates of a long press, and what can be done there. */
export function PositionMode({ position }: { position: Position }): ReactNode {
  const mapStore = useMapStore();
  const { resetMode } = useMapModeActions();
  const { showSheet } = useSheets();
  const copyCoordinates = useCopyCoordinates();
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
          <ButtonRow>
            <Button
              label="Navigate"
              icon={Navigation}
              variant="primary"
              onPress={() => navigateTo(position)}
            />
            <Button label="Add point" icon={MapPinPlus} onPress={() => addPointAt(position)} />
          </ButtonRow>
          <ButtonRow>
            <Button label="Copy" icon={Copy} onPress={() => copyCoordinates(position)} />
            <Button
              label="Share"
              icon={Share}
              onPress={() =>
                showSheet(<ShareCoordinatesSheet name="Position" position={position} />)
              }
            />
          </ButtonRow>
        </SheetPanel>
      }
    />
  );
}
