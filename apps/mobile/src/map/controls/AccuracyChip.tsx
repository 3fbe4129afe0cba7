import { isAccuracyPoor } from '@offline-mapper/core/model/fix.ts';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { GpsSheet } from '../../location/GpsSheet.tsx';
import { useLocationAccess } from '../../location/use-location-access.tsx';
import { useLocation, useSheets, useToasts } from '../../state/app-context.ts';
import { Icon } from '../../ui/Icon.tsx';
import { MapChip } from './MapChip.tsx';

/** Shows the GPS's state. A tap opens its details, or says how to turn location on. */
export function AccuracyChip(): ReactNode {
  const formatter = useFormatter();
  const ensureAccess = useLocationAccess();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const isGranted = useLocation((state) => state.access === 'granted' || state.access === null);
  const hasSignal = useLocation((state) => state.hasSignal);
  const accuracyM = useLocation((state) => state.fix?.accuracyM ?? null);

  async function showDetails(): Promise<void> {
    if (await ensureAccess()) showSheet(<GpsSheet />);
  }

  const onPress = (): void => void showDetails().catch(showError);

  if (!isGranted)
    return (
      <MapChip
        label="No location"
        leading={<Icon icon={LocateOff} color="danger" size={18} />}
        onPress={onPress}
      />
    );
  if (!hasSignal)
    return (
      <MapChip
        label="No GPS"
        leading={<Icon icon={Satellite} color="textSecondary" size={18} />}
        onPress={onPress}
      />
    );

  const isPoor = isAccuracyPoor(accuracyM);
  const label = accuracyM === null ? 'Accuracy unknown' : formatter.formatAccuracy(accuracyM);
  return (
    <MapChip
      label={label}
      accessibilityLabel={`${isPoor ? 'Poor' : 'Good'} GPS accuracy, ${label}`}
      leading={
        <Icon
          icon={isPoor ? TriangleAlert : Satellite}
          color={isPoor ? 'warning' : 'success'}
          size={18}
        />
      }
      onPress={onPress}
    />
  );
}
