import type { Camera, Size } from '@offline-mapper/core/geo/types.ts';
import { loadTileMosaic } from '@offline-mapper/core/map-catalog/tile-mosaic.ts';
import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { fromUint8Array } from 'js-base64';
import { useCallback, type ReactNode } from 'react';
import { Image, PixelRatio } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useStorage } from '../../state/app-context.ts';

/** Hides the hairline that rounding leaves between two tiles. */
const TILE_OVERLAP_PX = 0.5;

interface TileMosaicProps {
  map: BaseMap;
  camera: Camera;
  size: Size;
}

/** Draws a view of the map from its own tiles, so a thumbnail needs no file and no map view. */
export function TileMosaic({ map, camera, size }: TileMosaicProps): ReactNode {
  const storage = useStorage();
  const { value: tiles } = useAsyncValue(
    useCallback(async () => {
      const mosaic = await loadTileMosaic(storage, map, {
        camera,
        size,
        pixelRatio: PixelRatio.get(),
      });
      return mosaic.map(({ bytes, mime, ...tile }) => ({
        ...tile,
        uri: `data:${mime};base64,${fromUint8Array(bytes)}`,
      }));
    }, [storage, map, camera, size]),
  );
  return tiles?.map(({ key, uri, left, top, size: tileSize }) => (
    <Image
      key={key}
      source={{ uri }}
      fadeDuration={0}
      style={{
        position: 'absolute',
        left,
        top,
        width: tileSize + TILE_OVERLAP_PX,
        height: tileSize + TILE_OVERLAP_PX,
      }}
    />
  ));
}
