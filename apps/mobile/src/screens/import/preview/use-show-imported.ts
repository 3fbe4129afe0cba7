import { fitCamera } from '@offline-mapper/core/geo/mercator.ts';
import type { Bounds, Camera } from '@offline-mapper/core/geo/types.ts';
import { saveLastCamera } from '@offline-mapper/core/storage/projects.ts';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addSubjectMargin } from '../../../map/map-store.ts';
import type { RouteParams } from '../../../navigation/routes.ts';
import { useStorage } from '../../../state/app-context.ts';
import { SIZE } from '../../../ui/tokens.ts';
import { useShowOnMap } from '../../analysis/use-show-on-map.ts';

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
  const showOnMap = useShowOnMap();

  async function saveView(projectId: string, bounds: Bounds): Promise<Camera> {
    const padding = addSubjectMargin({
      ...insets,
      top: insets.top + SIZE.toolbar,
      bottom: insets.bottom + size.height * BOTTOM_CONTROLS_FRACTION,
    });
    const camera = fitCamera(bounds, { size, padding, maxZoom: MAX_ZOOM });
    // The data is stored, so failing to store the view must not look like a failed import.
    await saveLastCamera(storage, projectId, camera).catch(() => undefined);
    return camera;
  }

  function isMapOpen(projectId: string): boolean {
    const route = navigation.getState()?.routes.find(({ name }) => name === 'Map');
    return (route?.params as RouteParams['Map'] | undefined)?.projectId === projectId;
  }

  return async (projectId, bounds) => {
    const camera = bounds && (await saveView(projectId, bounds));
    // Replacing a map destroys one renderer and loads the style into another.
    if (camera && isMapOpen(projectId)) return showOnMap(projectId, { name: 'jump', camera });
    // A new map starts at the stored view, and offers any unsaved work.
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
