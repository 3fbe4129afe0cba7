import type { Position } from '@offline-mapper/core/geo/types.ts';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ShareCoordinatesSheet } from '../sharing/ShareCoordinatesSheet.tsx';
import { useCopyCoordinates } from '../sharing/use-copy-coordinates.ts';
import { useSheets } from '../state/app-context.ts';
import { Button } from '../ui/Button.tsx';
import { ButtonRow } from '../ui/ButtonRow.tsx';

interface CoordinateButtonsProps {
  /** Names the position in a shared link or file. */
  name: string;
  position: Position;
}

export function CoordinateButtons({ name, position }: CoordinateButtonsProps): ReactNode {
  const { showSheet } = useSheets();
  const copyCoordinates = useCopyCoordinates();
  return (
    <ButtonRow>
      <Button label="Copy" icon={Copy} onPress={() => copyCoordinates(position)} />
      <Button
        label="Share"
        icon={Share}
        onPress={() => showSheet(<ShareCoordinatesSheet name={name} position={position} />)}
      />
    </ButtonRow>
  );
}
