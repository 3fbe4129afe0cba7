// Replaces @maplibre/maplibre-react-native with components that keep the native layer order.

import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

/** The style's layer ids, bottom first. */
export const layerIds: string[] = [];

export const nativeCamera = { jumpTo: jest.fn(), easeTo: jest.fn() };

const renderChildren = ({ children }) => children;

export const Map = jest.fn(renderChildren);
export const GeoJSONSource = jest.fn(renderChildren);
export const RasterSource = jest.fn(renderChildren);

export const Camera = jest.fn(function Camera({ ref }) {
  useImperativeHandle(ref, () => nativeCamera);
  return null;
});

export const Layer = jest.fn(function Layer({ id, afterId }) {
  const initialAfterId = useRef(afterId);
  useLayoutEffect(() => {
    if (afterId !== initialAfterId.current) throw new Error(`afterId of ${id} changed`);
    if (afterId !== undefined && !layerIds.includes(afterId)) {
      throw new Error(`afterId ${afterId} of ${id} is not in the style`);
    }
    layerIds.splice(layerIds.indexOf(afterId) + 1, 0, id);
    return () => void layerIds.splice(layerIds.indexOf(id), 1);
  }, [id, afterId]);
  return null;
});
