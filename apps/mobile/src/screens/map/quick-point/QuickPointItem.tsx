import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import { useQuickPoint } from './use-quick-point.tsx';

export function QuickPointItem(): ReactNode {
  const { capturePoint, isWaiting } = useQuickPoint();
  return (
    <ToolbarItem
      icon={MapPinPlus}
      label="Quick Point"
      variant="primary"
      isBusy={isWaiting}
      onPress={capturePoint}
    />
  );
}
