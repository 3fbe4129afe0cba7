import Magnet from 'lucide-react-native/icons/magnet';
import type { ReactNode } from 'react';
import { useDraft } from '../../state/app-context.ts';
import { Icon } from '../../ui/Icon.tsx';
import { MapChip } from '../controls/MapChip.tsx';

export function SnapChip(): ReactNode {
  const isOn = useDraft((state) => state.isSnapEnabled);
  const toggleSnap = useDraft((state) => state.toggleSnap);
  return (
    <MapChip
      label={isOn ? 'Snap on' : 'Snap off'}
      accessibilityLabel="Snap to features"
      isOn={isOn}
      leading={<Icon icon={Magnet} color={isOn ? 'text' : 'inputBorder'} size={18} />}
      onPress={toggleSnap}
    />
  );
}
