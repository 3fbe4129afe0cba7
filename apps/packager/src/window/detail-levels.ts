import type { ReadDataset } from '@offline-mapper/core/formats/read-dataset.ts';
import { listPositions } from '@offline-mapper/core/geo/geometry.ts';
import { getMetersPerPixel, WORLD_SIZE_PX } from '@offline-mapper/core/geo/mercator.ts';
import type { Position } from '@offline-mapper/core/geo/types.ts';
import { estimateTiles } from '../imagery/estimate.ts';
import type { Imagery } from '../imagery/open-imagery.ts';
import { TILE_SIZE_PX } from '../imagery/render/tile.ts';
import { resolveTileOptions } from '../imagery/tile-options.ts';
import type { DetailLevel } from './protocol.ts';

const LEVEL_COUNT = 3;

/** Typical sizes in a package, with its indexes. */
const SIZE_BYTES = { emptyPackage: 50_000, feature: 300, field: 30, vertex: 38 };

function estimateDatasetSizeBytes({ layers, tracks }: ReadDataset): number {
  let sizeBytes = 0;
  for (const { featureCount, fields, sampleGeometries } of layers) {
    const vertexCount = sampleGeometries.flatMap(listPositions).length / sampleGeometries.length;
    sizeBytes +=
      featureCount *
      (SIZE_BYTES.feature + fields.length * SIZE_BYTES.field + vertexCount * SIZE_BYTES.vertex);
  }
  return tracks.reduce((sum, { pointCount }) => sum + pointCount * SIZE_BYTES.vertex, sizeBytes);
}

/** A tile's pixel can be finer than the source's, but shows no more. */
function getResolutionM({ bounds, inputs }: Imagery, zoom: number): number {
  const center: Position = [0, (bounds[1] + bounds[3]) / 2];
  const pixelSizeM = (getMetersPerPixel({ center, zoom }) * WORLD_SIZE_PX) / TILE_SIZE_PX;
  return Math.max(pixelSizeM, Math.min(...inputs.map(({ resolutionM }) => resolutionM)));
}

/** Each level has half the resolution of the one before it. */
export function listDetailLevels(images: Imagery[], datasets: ReadDataset[]): DetailLevel[] {
  const layerSizeBytes = datasets.reduce(
    (sum, dataset) => sum + estimateDatasetSizeBytes(dataset),
    SIZE_BYTES.emptyPackage,
  );
  if (images.length === 0) {
    return datasets.length === 0 ? [] : [{ imagery: null, estimatedSizeBytes: layerSizeBytes }];
  }
  const fullZoom = Math.max(...images.map(({ defaultMaxZoom }) => defaultMaxZoom));
  return Array.from({ length: Math.min(LEVEL_COUNT, fullZoom + 1) }, (_, index) => {
    const maxZoom = fullZoom - index;
    const resolutionM = Math.min(...images.map((image) => getResolutionM(image, maxZoom)));
    const estimatedSizeBytes = images.reduce(
      (sum, image) => sum + estimateTiles(image, resolveTileOptions(image, { maxZoom })).sizeBytes,
      layerSizeBytes,
    );
    return { imagery: { maxZoom, resolutionM }, estimatedSizeBytes };
  });
}
