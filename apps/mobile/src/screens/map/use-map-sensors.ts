import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useAppContext, useLocation, useToasts } from '../../state/app-context.ts';

/** Runs the GPS and the compass while the map is in front, and asks for location the first time. */
export function useMapSensors(): void {
  const { retainSensors, requestAccess } = useAppContext().locationStore.getState();
  const { showError } = useToasts();
  const isUndetermined = useLocation((state) => state.access === 'undetermined');
  useFocusEffect(useCallback(() => retainSensors(), [retainSensors]));
  useEffect(() => {
    if (isUndetermined) requestAccess().catch(showError);
  }, [isUndetermined, requestAccess, showError]);
}
