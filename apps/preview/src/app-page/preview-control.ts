import type { Camera, Position, ScreenPoint } from '@offline-mapper/core/geo/types.ts';
import type { MapLayerGroup } from '@offline-mapper/mobile/services/map-view.ts';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY } from '../disk/disk.ts';
import type { Disk } from '../disk/disk.ts';
import { getVisibleMaps } from '../map/mounted-map.ts';
import type { MountedMap } from '../map/mounted-map.ts';
import { loadSampleProject } from '../sample-project.ts';
import type { FakeServices } from './create-services.ts';

const IDLE_POLL_INTERVAL_MS = 25;
/** Together longer than the pause between a camera movement and the query for its viewport. */
const IDLE_POLL_COUNT = 8;

/** What the panel and the tests can do to the running app. Map members use the topmost map. */
export interface PreviewControl {
  services: FakeServices;
  hasMap(): boolean;
  getCamera(): Camera;
  jumpCamera(camera: Camera): void;
  getGroups(): readonly MapLayerGroup[];
  /** Whether the map shows a feature of the group. */
  isGroupDrawn(groupId: string): boolean;
  /** Returns page coordinates. */
  projectPosition(position: Position): ScreenPoint;
  /** Resolves once the disk and every visible map have had nothing to do for a moment. */
  waitUntilIdle(): Promise<void>;
  loadSampleProject(): Promise<void>;
  /** Deletes the app's files. The app must be relaunched afterwards. */
  eraseFiles(): Promise<void>;
}

declare global {
  interface Window {
    /** Defined on the app's page. */
    previewControl: PreviewControl;
  }
}

function getTopMap(): MountedMap {
  const map = getVisibleMaps().at(-1);
  if (map === undefined) throw new Error('No MapView is visible');
  return map;
}

export function createPreviewControl(services: FakeServices, disk: Disk): PreviewControl {
  return {
    services,
    hasMap: () => getVisibleMaps().length > 0,
    getCamera: () => getTopMap().getCamera(),
    jumpCamera: (camera) => getTopMap().jumpAsGesture(camera),
    getGroups: () => getTopMap().props.groups,
    isGroupDrawn: (groupId) =>
      getTopMap()
        .map.queryRenderedFeatures()
        .some(({ source }) => source === groupId),
    projectPosition([longitude, latitude]) {
      const { map } = getTopMap();
      const { left, top } = map.getContainer().getBoundingClientRect();
      const { x, y } = map.project([longitude, latitude]);
      return { x: left + x, y: top + y };
    },
    async waitUntilIdle() {
      for (let idleCount = 0; idleCount < IDLE_POLL_COUNT;) {
        await new Promise((resolve) => setTimeout(resolve, IDLE_POLL_INTERVAL_MS));
        const isIdle = !disk.isBusy() && getVisibleMaps().every((map) => map.isIdle());
        idleCount = isIdle ? idleCount + 1 : 0;
      }
    },
    loadSampleProject: async () => loadSampleProject(await services.getStorage()),
    async eraseFiles() {
      await disk.call('deletePath', DOCUMENT_DIRECTORY);
      await disk.call('deletePath', CACHE_DIRECTORY);
    },
  };
}
