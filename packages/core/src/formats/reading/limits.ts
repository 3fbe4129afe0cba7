import { AppError, type ImportLimit } from '../../model/errors.ts';

const IMPORT_LIMITS: Record<ImportLimit, number> = {
  fileSizeBytes: 16e9,
  expandedSizeBytes: 32e9,
  zipEntryCount: 200_000,
  /** Of XML elements, JSON objects and geometry collections. */
  nestingDepth: 100,
  /** Of one feature, and of one KML track. A GPX track has no limit. */
  vertexCount: 1_000_000,
  /** Of one CSV row, GeoJSON feature or XML text, in UTF-16 code units. */
  recordLength: 64e6,
  layerCount: 500,
  trackCount: 5000,
  /** Of one layer. */
  fieldCount: 1000,
};

export function assertWithinLimit(limit: ImportLimit, value: number): void {
  const maxValue = IMPORT_LIMITS[limit];
  if (value <= maxValue) return;
  throw new AppError(
    { code: 'importLimitExceeded', limit, maxValue },
    `${limit} must be at most ${maxValue}, received ${value}`,
  );
}
