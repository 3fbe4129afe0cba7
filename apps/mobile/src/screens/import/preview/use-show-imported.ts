import { fitCamera } from '@offline-mapper/core/geo/mercator.ts';
import type { Bounds } from '@offline-mapper/core/geo/types.ts';
import { saveLastCamera } from '@offline-mapper/core/storage/projects.ts';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addSubjectMargin } from '../../../map/map-store.ts';
import { useStorage } from '../../../state/app-context.ts';
import { SIZE } from '../../../ui/tokens.ts';

const MAX_ZOOM = 17;

/** Of the height, for the toolbar, its chips and the toast. A fixed size would fill landscape. */
const BOTTOM_CONTROLS_FRACTION = 0.25;

const ROUTES_BELOW_MAP = ['Catalog', 'Projects'];

/** Returns a function that leaves the import for a project's map, with any `bounds` in view. */
export function useShowImported(): (projectId: string, bounds: Bounds | null) => Promise<void> {
  const navigation = useNavigation();
  const storage = useStorage();
  const size = useWindowDimensions();
  const insets = useSafeAreaInsets();

  async function saveView(projectId: string, bounds: Bounds): Promise<void> {
    const padding = addSubjectMargin({
      ...insets,
      top: insets.top + SIZE.toolbar,
      bottom: insets.bottom + size.height * BOTTOM_CONTROLS_FRACTION,
    });
    const camera = fitCamera(bounds, { size, padding, maxZoom: MAX_ZOOM });
    // The data is stored, so failing to store the view must not look like a failed import.
    await saveLastCamera(storage, projectId, camera).catch(() => undefined);
  }

  return async (projectId, bounds) => {
    if (bounds) await saveView(projectId, bounds);
    // A map reads the stored view only when it mounts, so one that is open is replaced.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => ROUTES_BELOW_MAP.includes(name));
      return CommonActions.reset({
        index: routes.length,
        routes: [
          ...routes.map(({ key, name, params }) => ({ key, name, params })),
          { name: 'Map', params: { projectId } },
        ],
      });
    });
  };
}
