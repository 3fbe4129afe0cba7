import { SEARCH_INDEX_TABLE } from '../../model/search-index.ts';

export const MAP_PACKAGE_EXTENSION = 'mappack';

/** The `metadata` row that tells a map package from plain MBTiles. */
export const VERSION_KEY = 'mappack_version';

/** Increase it with any change that a reader of the previous version would misread. */
export const FORMAT_VERSION = 1;

/** MBTiles 1.3. `tiles` is empty in a package without imagery. */
const MBTILES_TABLES = `
CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);

CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);

CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`;

/*
 * The read contract: the app's database has the same tables, index and columns among its own, so
 * each viewport, identify, snapping and search query runs against either. Those queries may use
 * nothing that is absent here. In a package, the columns with a DEFAULT always have that value.
 */
const VECTOR_TABLES = `
CREATE TABLE layers (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  geometry_type TEXT NOT NULL,
  color TEXT NOT NULL,
  -- JSON: [{ "id", "label", "type" }], where type is text, number, date or dateTime.
  fields TEXT NOT NULL,
  title_field_id TEXT,
  feature_count INTEGER NOT NULL,
  length_m REAL NOT NULL,
  area_m2 REAL NOT NULL,
  -- JSON: [west, south, east, north], or null without features. Not part of the contract.
  bounds TEXT NOT NULL,
  color_field_id TEXT DEFAULT NULL,
  deleted_at_ms INTEGER DEFAULT NULL
) STRICT;

CREATE TABLE features (
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  layer_key INTEGER NOT NULL REFERENCES layers (key),
  status TEXT NOT NULL DEFAULT 'complete',
  is_form_saved INTEGER NOT NULL DEFAULT 1,
  accuracy_m REAL DEFAULT NULL,
  heading_deg REAL DEFAULT NULL,
  created_at_ms INTEGER NOT NULL DEFAULT 0,
  updated_at_ms INTEGER NOT NULL DEFAULT 0,
  deleted_at_ms INTEGER DEFAULT NULL,
  grid_cell INTEGER NOT NULL,
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL,
  vertex_count INTEGER NOT NULL,
  length_m REAL NOT NULL,
  area_m2 REAL NOT NULL,
  -- JSON: the values by field id, and a GeoJSON geometry.
  attributes TEXT NOT NULL,
  geometry TEXT NOT NULL
) STRICT;

CREATE INDEX features_by_layer ON features (layer_key);

CREATE INDEX features_by_cell
  ON features (layer_key, grid_cell, west, south, east, north, vertex_count, deleted_at_ms)
  WHERE deleted_at_ms IS NULL;
${SEARCH_INDEX_TABLE}`;

export const PACKAGE_TABLES = MBTILES_TABLES + VECTOR_TABLES;

/** Fails when a column or index of the contract is missing, other than those of `PackageLayer`. */
export const CONTRACT_PROBE_SQL = `
  SELECT features.key, features.id, status, is_form_saved, accuracy_m, heading_deg, created_at_ms,
    updated_at_ms, grid_cell, west, south, east, north, vertex_count, features.length_m,
    features.area_m2, attributes, geometry, color_field_id, layers.deleted_at_ms,
    (SELECT rowid FROM feature_search WHERE feature_search MATCH 'probe')
  FROM layers CROSS JOIN features INDEXED BY features_by_cell
  WHERE layer_key = layers.key AND features.deleted_at_ms IS NULL
  LIMIT 1`;
