import { useMapPress } from '../../../map/map-context.ts';
import { useServices } from '../../../services/context.ts';
import { useMapModeActions, useToasts } from '../../../state/app-context.ts';

/** Makes a long press show the coordinates there, while the caller is mounted. */
export function useLongPressPosition(): void {
  const { device } = useServices();
  const { setMode } = useMapModeActions();
  const { hideSettledToast } = useToasts();
  useMapPress('longPress', (position) => {
    device.playHaptic('selection');
    hideSettledToast();
    setMode({ name: 'position', position });
    return true;
  });
}
