import { StackActions, useNavigation } from '@react-navigation/native';
import { useMapModeActions } from '../../state/app-context.ts';
import type { MapMode } from '../../state/map-mode-store.ts';

/** Returns a function that closes every screen above the project's map, and puts it in `mode`. */
export function useShowOnMap(): (projectId: string, mode: MapMode) => void {
  const navigation = useNavigation();
  const { setMode } = useMapModeActions();
  return (projectId, mode) => {
    setMode(mode);
    navigation.dispatch(StackActions.popTo('Map', { projectId }));
  };
}
