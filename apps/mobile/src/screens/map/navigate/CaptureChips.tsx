import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { MapChip } from '../../../map/controls/MapChip.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { useQuickPoint } from '../quick-point/use-quick-point.tsx';

/** Quick Point and Camera Point, for a mode whose sheet takes the toolbar's space. */
export function CaptureChips(): ReactNode {
  const quickPoint = useQuickPoint();
  return (
    <>
      <MapChip
        label="Quick Point"
        leading={<Icon icon={MapPinPlus} size={18} />}
        onPress={quickPoint.capturePoint}
      />
    </>
  );
}
