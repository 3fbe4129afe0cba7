import { buildGeoUri, formatDecimalDegrees } from '@offline-mapper/core/geo/coordinate-text.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { exportPoint } from '@offline-mapper/core/import-export/export-point.ts';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useFormatter } from '../hooks/use-formatter.ts';
import { useServices } from '../services/context.ts';
import { useToasts } from '../state/app-context.ts';
import { MenuSheet } from '../ui/MenuSheet.tsx';
import { useCopyCoordinates } from './use-copy-coordinates.ts';

interface ShareCoordinatesSheetProps {
  /** Names the GPX file and its waypoint. */
  name: string;
  position: Position;
}

export function ShareCoordinatesSheet({ name, position }: ShareCoordinatesSheetProps): ReactNode {
  const services = useServices();
  const formatter = useFormatter();
  const { showError } = useToasts();
  const copyCoordinates = useCopyCoordinates();

  /** The text is for apps that do not follow `geo:` links, so it ignores the coordinate setting. */
  async function shareLink(): Promise<void> {
    await services.sharing.shareText(`${buildGeoUri(position)}\n${formatDecimalDegrees(position)}`);
  }

  async function shareGpx(): Promise<void> {
    await services.sharing.shareFile(await exportPoint(services, name, position));
  }

  return (
    <MenuSheet
      title="Share coordinates"
      subtitle={name}
      items={[
        {
          icon: Link,
          label: 'Send a link',
          detail: 'Opens in the recipient’s maps app',
          onPress: () => void shareLink().catch(showError),
        },
        {
          icon: FileDown,
          label: 'Send a GPX file',
          detail: 'For GPS devices and outdoor apps',
          onPress: () => void shareGpx().catch(showError),
        },
        {
          icon: Copy,
          label: 'Copy',
          detail: formatter.formatPosition(position),
          onPress: () => copyCoordinates(position),
        },
      ]}
    />
  );
}
