import { wrapLongitude } from '../../geo/angles.ts';
import { unionBounds, wrapBounds } from '../../geo/bounds.ts';
import type { Bounds } from '../../geo/types.ts';
import type { Platform } from '../../io/platform.ts';
import type { SqliteConnection } from '../../io/sqlite.ts';
import type { TaskOptions } from '../../io/task.ts';
import { AppError } from '../../model/errors.ts';
import { LAYER_COLORS } from '../../model/layer.ts';
import { createCheckpoint } from '../checkpoint.ts';
import type { Dataset } from '../dataset.ts';
import { insertRows } from '../insert-rows.ts';
import { flipRow, type TileAddress } from '../mbtiles/tiles.ts';
import { createNameAllocator } from '../names.ts';
import { estimateWork, observeDataset } from '../observe-dataset.ts';
import { toTrackLineLayers } from '../track-layers.ts';
import { escapeXml } from '../xml.ts';
import { writeLayer } from './layer-writer.ts';
import { FORMAT_VERSION, PACKAGE_TABLES, VERSION_KEY } from './schema.ts';

/** A tile wastes about a fifth of a page: 10% of the file with SQLite's default of 4,096 bytes. */
const PAGE_SIZE_BYTES = 2048;

/** An unfinished package is discarded, so it needs no journal and no sync. */
const BEGIN_SQL = `
  PRAGMA page_size = ${PAGE_SIZE_BYTES};
  PRAGMA journal_mode = OFF;
  PRAGMA synchronous = OFF;
  BEGIN;`;

/** About 100 m. Gives the extent of a single point an area. */
const VECTOR_MARGIN_DEG = 0.001;

/** Skips the colours of a new project's three layers. */
const FIRST_COLOR_INDEX = 3;

export interface PackageTile extends TileAddress {
  /** A PNG, JPEG or WebP image. */
  bytes: Uint8Array;
}

export interface PackageDetails {
  name: string;
  /** The extent of the imagery. Without it, the package has the extent of its features. */
  bounds?: Bounds | null;
  /** Plain text. */
  attribution?: string | null;
}

export interface MapPackageWriter {
  /** Each address may be added once, in any order. */
  addTiles(tiles: readonly PackageTile[]): Promise<void>;
  /** Adds the layers, and the tracks as one line layer, below those added before. One at a time. */
  addDataset(dataset: Dataset, options?: TaskOptions): Promise<void>;
  /** Commits and closes the file. The zoom range and tile format are those of the added tiles. */
  finish(details: PackageDetails): Promise<void>;
  /** Closes and deletes the file. Call it after any failure, including one of `finish`. */
  discard(): Promise<void>;
}

type TileFormat = 'png' | 'jpg' | 'webp';

function detectTileFormat([firstByte]: Uint8Array): TileFormat {
  if (firstByte === 0x89) return 'png';
  return firstByte === 0xff ? 'jpg' : 'webp';
}

function padBounds([west, south, east, north]: Bounds): Bounds {
  const margin = VECTOR_MARGIN_DEG;
  return [
    west - margin,
    Math.max(-90, south - margin),
    east + margin,
    Math.min(90, north + margin),
  ];
}

/** In MBTiles, a box across the antimeridian has an east that is less than its west. */
function formatBounds(bounds: Bounds): string {
  const [west, south, east, north] = wrapBounds(bounds);
  if (east - west >= 360) return [-180, south, 180, north].join();
  return [west, south, east > 180 ? wrapLongitude(east) : east, north].join();
}

class Writer implements MapPackageWriter {
  private readonly platform: Platform;
  private readonly path: string;
  private readonly connection: SqliteConnection;
  private readonly allocateLayerName = createNameAllocator();
  private readonly zooms = new Set<number>();
  private readonly tileCountsByFormat = new Map<TileFormat, number>();
  private readonly layerBounds: Bounds[] = [];
  private layerCount = 0;
  private featureCount = 0;
  private closing: Promise<void> | undefined;

  constructor(platform: Platform, path: string, connection: SqliteConnection) {
    this.platform = platform;
    this.path = path;
    this.connection = connection;
  }

  async addTiles(tiles: readonly PackageTile[]): Promise<void> {
    for (const { zoom, bytes } of tiles) {
      const format = detectTileFormat(bytes);
      this.tileCountsByFormat.set(format, (this.tileCountsByFormat.get(format) ?? 0) + 1);
      this.zooms.add(zoom);
    }
    const rows = tiles.map(({ zoom, x, y, bytes }) => [zoom, x, flipRow(zoom, y), bytes]);
    await insertRows(this.connection, 'tiles', rows);
  }

  async addDataset(dataset: Dataset, options: TaskOptions = {}): Promise<void> {
    const totalWork = estimateWork({ ...dataset, attachmentSizeBytes: 0 }, 1);
    const { layers, tracks } = observeDataset(dataset, createCheckpoint(totalWork, options));
    for (const layer of [...layers, ...toTrackLineLayers(tracks)]) {
      const colorIndex = (FIRST_COLOR_INDEX + this.layerCount) % LAYER_COLORS.length;
      this.layerCount += 1;
      const { featureCount, bounds } = await writeLayer(this.connection, {
        ...layer,
        key: this.layerCount,
        id: this.platform.crypto.createUuid(),
        name: this.allocateLayerName(layer.name.trim() || 'Layer'),
        color: layer.color ?? LAYER_COLORS[colorIndex] ?? LAYER_COLORS[0],
        firstFeatureKey: this.featureCount + 1,
      });
      this.featureCount += featureCount;
      if (bounds) this.layerBounds.push(padBounds(bounds));
    }
  }

  async finish(details: PackageDetails): Promise<void> {
    const bounds = details.bounds ?? unionBounds(this.layerBounds);
    if (bounds === null || this.zooms.size + this.featureCount === 0) {
      throw new AppError(
        { code: 'invalidInput' },
        `a package needs tiles with bounds, or features, received ${this.zooms.size} tile levels`,
      );
    }
    const metadata = {
      [VERSION_KEY]: String(FORMAT_VERSION),
      name: details.name,
      bounds: formatBounds(bounds),
      // MBTiles defines the attribution as HTML.
      ...(details.attribution ? { attribution: escapeXml(details.attribution) } : {}),
      ...this.describeTiles(),
    };
    await insertRows(this.connection, 'metadata', Object.entries(metadata));
    await this.connection.execute(
      "INSERT INTO feature_search (feature_search) VALUES ('optimize'); COMMIT;",
    );
    await this.close();
  }

  async discard(): Promise<void> {
    await this.close();
    await this.platform.fileSystem.delete(this.path);
  }

  /** MBTiles declares one format, so tiles of mixed formats declare the most frequent. */
  private describeTiles(): Record<string, string> {
    const [mostFrequent] = [...this.tileCountsByFormat].sort(
      (first, second) => second[1] - first[1],
    );
    if (mostFrequent === undefined) return {};
    return {
      format: mostFrequent[0],
      type: 'baselayer',
      minzoom: String(Math.min(...this.zooms)),
      maxzoom: String(Math.max(...this.zooms)),
    };
  }

  private close(): Promise<void> {
    return (this.closing ??= this.connection.close());
  }
}

/** Starts a package at `path`, where no file may exist. It is written in one transaction. */
export async function createMapPackage(
  platform: Platform,
  path: string,
): Promise<MapPackageWriter> {
  if ((await platform.fileSystem.getSizeBytes(path)) !== null) {
    throw new Error(`path must not exist, received ${path}`);
  }
  const connection = await platform.sqlite.open(path);
  const writer = new Writer(platform, path, connection);
  await connection.execute(BEGIN_SQL + PACKAGE_TABLES).catch(async (error: unknown) => {
    await writer.discard();
    throw error;
  });
  return writer;
}
