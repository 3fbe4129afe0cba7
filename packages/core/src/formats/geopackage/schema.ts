export const WGS84_SRS_ID = 4326;

/** "GPKG" in ASCII. */
const APPLICATION_ID = 0x47504b47;

/** Version 1.2, which has everything that we write and which older QGIS and ArcGIS accept. */
const USER_VERSION = 10200;

const WGS84_DEFINITION =
  'GEOGCS["WGS 84",DATUM["WGS_1984",SPHEROID["WGS 84",6378137,298.257223563,' +
  'AUTHORITY["EPSG","7030"]],AUTHORITY["EPSG","6326"]],PRIMEM["Greenwich",0,' +
  'AUTHORITY["EPSG","8901"]],UNIT["degree",0.0174532925199433,AUTHORITY["EPSG","9122"]],' +
  'AUTHORITY["EPSG","4326"]]';

/** An export is discarded on failure, so it needs no journal or sync. Its connection is private. */
export const BEGIN_WITHOUT_JOURNAL = 'PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; BEGIN;';

/** The tables that OGC 12-128 requires. Validators compare the defaults letter by letter. */
export const CORE_TABLES = `
PRAGMA application_id = ${APPLICATION_ID};
PRAGMA user_version = ${USER_VERSION};

CREATE TABLE gpkg_spatial_ref_sys (
  srs_name TEXT NOT NULL,
  srs_id INTEGER NOT NULL PRIMARY KEY,
  organization TEXT NOT NULL,
  organization_coordsys_id INTEGER NOT NULL,
  definition TEXT NOT NULL,
  description TEXT
);

INSERT INTO gpkg_spatial_ref_sys VALUES
  ('Undefined Cartesian SRS', -1, 'NONE', -1, 'undefined', NULL),
  ('Undefined geographic SRS', 0, 'NONE', 0, 'undefined', NULL),
  ('WGS 84', ${WGS84_SRS_ID}, 'EPSG', ${WGS84_SRS_ID}, '${WGS84_DEFINITION}', NULL);

CREATE TABLE gpkg_contents (
  table_name TEXT NOT NULL PRIMARY KEY,
  data_type TEXT NOT NULL,
  identifier TEXT UNIQUE,
  description TEXT DEFAULT '',
  last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')),
  min_x DOUBLE,
  min_y DOUBLE,
  max_x DOUBLE,
  max_y DOUBLE,
  srs_id INTEGER REFERENCES gpkg_spatial_ref_sys (srs_id)
);

CREATE TABLE gpkg_geometry_columns (
  table_name TEXT NOT NULL UNIQUE REFERENCES gpkg_contents (table_name),
  column_name TEXT NOT NULL,
  geometry_type_name TEXT NOT NULL,
  srs_id INTEGER NOT NULL REFERENCES gpkg_spatial_ref_sys (srs_id),
  z TINYINT NOT NULL,
  m TINYINT NOT NULL,
  PRIMARY KEY (table_name, column_name)
);
`;

export const ATTACHMENT_TABLE = 'attachments';
export const ATTACHMENT_CHUNK_TABLE = 'attachment_chunks';

export const RELATED_TABLES_EXTENSION = `'related_tables', 'http://www.geopackage.org/18-000.html', 'read-write'`;

/** The Related Tables extension (OGC 18-000) with one media table for all layers. */
export const ATTACHMENT_TABLES = `
CREATE TABLE gpkg_extensions (
  table_name TEXT,
  column_name TEXT,
  extension_name TEXT NOT NULL,
  definition TEXT NOT NULL,
  scope TEXT NOT NULL,
  UNIQUE (table_name, column_name, extension_name)
);

INSERT INTO gpkg_extensions VALUES ('gpkgext_relations', NULL, ${RELATED_TABLES_EXTENSION});

CREATE TABLE gpkgext_relations (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  base_table_name TEXT NOT NULL,
  base_primary_column TEXT NOT NULL DEFAULT 'id',
  related_table_name TEXT NOT NULL,
  related_primary_column TEXT NOT NULL DEFAULT 'id',
  relation_name TEXT NOT NULL,
  mapping_table_name TEXT NOT NULL UNIQUE
);

CREATE TABLE ${ATTACHMENT_TABLE} (
  id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
  name TEXT NOT NULL,
  content_type TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  is_chunked BOOLEAN NOT NULL,
  data BLOB NOT NULL
);

INSERT INTO gpkg_contents (table_name, data_type, identifier)
VALUES ('${ATTACHMENT_TABLE}', 'attributes', '${ATTACHMENT_TABLE}');
`;

export const ATTACHMENT_CHUNK_TABLES = `
CREATE TABLE IF NOT EXISTS ${ATTACHMENT_CHUNK_TABLE} (
  id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
  attachment_id INTEGER NOT NULL REFERENCES ${ATTACHMENT_TABLE} (id),
  chunk_index INTEGER NOT NULL,
  data BLOB NOT NULL,
  UNIQUE (attachment_id, chunk_index)
);

INSERT OR IGNORE INTO gpkg_contents (table_name, data_type, identifier, description) VALUES (
  '${ATTACHMENT_CHUNK_TABLE}', 'attributes', '${ATTACHMENT_CHUNK_TABLE}',
  'The content of each attachment with is_chunked = 1. Concatenate data in chunk_index order.'
);
`;

/** Replaces control characters: a NUL would end the statement. */
export function toColumnName(name: string): string {
  return name.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim() || 'unnamed';
}

/** Also avoids the prefixes that GeoPackage and SQLite reserve. */
export function toTableName(name: string): string {
  return toColumnName(name).replace(/^(?=gpkg|sqlite_|rtree_)/i, 'layer_');
}
