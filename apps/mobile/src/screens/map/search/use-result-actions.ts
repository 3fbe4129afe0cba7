import { calculateMarkBounds } from '@offline-mapper/core/collection/mark-geometry.ts';
import { calculateBounds } from '@offline-mapper/core/geo/bounds.ts';
import { fitCamera, NO_PADDING } from '@offline-mapper/core/geo/mercator.ts';
import type { Bounds, Position } from '@offline-mapper/core/geo/types.ts';
import { isPackagedLayer } from '@offline-mapper/core/model/packaged-layer.ts';
import type { SearchResult } from '@offline-mapper/core/search/search-project.ts';
import { readFeatureBounds } from '@offline-mapper/core/storage/feature-list.ts';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useMapStore } from '../../../map/map-context.ts';
import { addSubjectMargin } from '../../../map/map-store.ts';
import { useMapModeActions, useStorage, useToasts } from '../../../state/app-context.ts';
import { showBookmark } from '../bookmarks/bookmark-view.ts';
import { useMarkEditorStore } from '../marks/mark-editor-store.ts';

/** A point is shown at this zoom, unless the map is already closer. */
const RESULT_ZOOM = 16;

export interface ResultActions {
  openResult: (result: SearchResult) => void;
  openPosition: (position: Position) => void;
}

export function useResultActions(): ResultActions {
  const storage = useStorage();
  const mapStore = useMapStore();
  const markEditorStore = useMarkEditorStore();
  const navigation = useNavigation();
  const { setMode, resetMode } = useMapModeActions();
  const { showError } = useToasts();

  /** Jumps, because the next mode moves its subject clear of its sheet from the current camera. */
  function jumpToBounds(bounds: Bounds): void {
    const { camera, size, jumpCamera } = mapStore.getState();
    const maxZoom = Math.max(camera.zoom, RESULT_ZOOM);
    jumpCamera(fitCamera(bounds, { size, maxZoom, padding: addSubjectMargin(NO_PADDING) }));
  }

  async function showResult(result: SearchResult): Promise<void> {
    Keyboard.dismiss();
    switch (result.kind) {
      case 'feature':
        jumpToBounds(result.feature.bounds);
        return setMode({ name: 'feature', featureId: result.id });
      case 'track':
        return setMode({ name: 'track', trackId: result.id });
      case 'bookmark':
        showBookmark(mapStore.getState(), result.bookmark);
        return resetMode();
      case 'mark':
        jumpToBounds(calculateMarkBounds(result.mark));
        markEditorStore.setState({ tool: 'select', selectedId: result.id });
        setMode({ name: 'marks' });
        return markEditorStore.getState().showMarks();
      case 'layer': {
        if (isPackagedLayer(result.layer)) {
          if (result.layer.bounds) jumpToBounds(result.layer.bounds);
          return resetMode();
        }
        const bounds = await readFeatureBounds(storage, { layerId: result.id });
        if (bounds) jumpToBounds(bounds);
        resetMode();
        return navigation.navigate('Layer', { layerId: result.id });
      }
    }
  }

  return {
    openResult: (result) => void showResult(result).catch(showError),
    openPosition(position) {
      Keyboard.dismiss();
      jumpToBounds(calculateBounds([position]));
      setMode({ name: 'position', position });
    },
  };
}
