import type { Camera } from '@offline-mapper/core/geo/types.ts';
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '@offline-mapper/mobile/services/map-view.ts';
import type { MapLayerGroup, MapViewProps } from '@offline-mapper/mobile/services/map-view.ts';
import { Map as MapLibreMap } from 'maplibre-gl';
import type { MapEventType } from 'maplibre-gl';
import { watchPresses } from './map-gestures.ts';
import { GLYPHS_URL } from './map-protocols.ts';
import { updateGroups } from './update-groups.ts';

const BACKGROUND_LAYER_ID = 'preview-background';

/** In mounting order. */
const mountedMaps = new Set<MountedMap>();

export function getVisibleMaps(): MountedMap[] {
  return [...mountedMaps].filter(({ map }) =>
    map.getContainer().checkVisibility({ visibilityProperty: true }),
  );
}

function toCameraOptions({ center, zoom }: Camera): { center: [number, number]; zoom: number } {
  return { center: [center[0], center[1]], zoom };
}

/** A maplibre-gl map that follows the props of a `MapView`. */
export class MountedMap {
  readonly map: MapLibreMap;
  props: MapViewProps;
  /** Null until the style has loaded. */
  private drawnGroups: readonly MapLayerGroup[] | null = null;

  constructor(container: HTMLElement, props: MapViewProps) {
    this.props = props;
    const paint = { 'background-color': props.backgroundColor };
    this.map = new MapLibreMap({
      container,
      style: {
        version: 8,
        glyphs: GLYPHS_URL,
        sources: {},
        layers: [{ id: BACKGROUND_LAYER_ID, type: 'background', paint }],
      },
      ...toCameraOptions(props.initialCamera),
      minZoom: MIN_CAMERA_ZOOM,
      maxZoom: MAX_CAMERA_ZOOM,
      attributionControl: false,
      localIdeographFontFamily: false,
      fadeDuration: 0,
      boxZoom: false,
      dragRotate: false,
      touchPitch: false,
      keyboard: false,
    });
    this.map.touchZoomRotate.disableRotation();
    this.map.on('style.load', () => {
      this.drawnGroups = [];
      this.setProps(this.props);
    });
    this.map.on('move', (event) => this.reportCamera(event));
    this.map.on('moveend', (event) => this.reportCamera(event));
    watchPresses(
      this.map,
      (position) => this.props.onPress(position),
      (position) => this.props.onLongPress(position),
    );
    mountedMaps.add(this);
  }

  setProps(props: MapViewProps): void {
    this.props = props;
    this.map.doubleClickZoom[props.isDoubleTapZoomEnabled ? 'enable' : 'disable']();
    if (this.drawnGroups === null) return;
    this.map.setPaintProperty(BACKGROUND_LAYER_ID, 'background-color', props.backgroundColor);
    if (this.drawnGroups !== props.groups) updateGroups(this.map, this.drawnGroups, props.groups);
    this.drawnGroups = props.groups;
  }

  getCamera(): Camera {
    return { center: this.map.getCenter().toArray(), zoom: this.map.getZoom() };
  }

  moveCamera(camera: Camera, durationMs: number): void {
    if (durationMs === 0) this.map.jumpTo(toCameraOptions(camera));
    else this.map.easeTo({ ...toCameraOptions(camera), duration: durationMs });
  }

  /** Moves the camera at once, and reports the movement as the user's. */
  jumpAsGesture(camera: Camera): void {
    this.map.jumpTo(toCameraOptions(camera), { originalEvent: new MouseEvent('mouseup') });
  }

  isIdle(): boolean {
    return this.drawnGroups !== null && this.map.loaded() && !this.map.isMoving();
  }

  remove(): void {
    mountedMaps.delete(this);
    this.map.remove();
  }

  private reportCamera({ type, originalEvent }: MapEventType['move' | 'moveend']): void {
    const change = {
      camera: this.getCamera(),
      isUserGesture: originalEvent !== undefined,
      isSettled: type === 'moveend',
    };
    // The phone's map reports asynchronously, never from inside `moveCamera`.
    queueMicrotask(() => this.props.onCameraChange(change));
  }
}
