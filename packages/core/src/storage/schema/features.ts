import { VERSIONED_COLUMNS } from './projects.ts';

/** Adds the trigger's `NEW` row to its layer's statistics, or subtracts its `OLD` row. */
function buildStatisticsUpdate(row: 'NEW' | 'OLD'): string {
  const operator = row === 'NEW' ? '+' : '-';
  return `
  UPDATE layers SET
    feature_count = feature_count ${operator} 1,
    complete_count = complete_count ${operator} (${row}.status = 'complete'),
    length_m = length_m ${operator} ${row}.length_m,
    area_m2 = area_m2 ${operator} ${row}.area_m2,
    content_version = content_version + 1
  WHERE key = ${row}.layer_key AND ${row}.deleted_at_ms IS NULL;`;
}

/** What `feature_inserted` does, for the new features after key `?1`, which are of layer `?2`. */
export const ADD_STATISTICS_AFTER_KEY = `
UPDATE layers SET (feature_count, complete_count, length_m, area_m2, content_version) = (
  SELECT feature_count + count(*), complete_count + sum(status = 'complete'),
    layers.length_m + sum(features.length_m), layers.area_m2 + sum(features.area_m2),
    content_version + count(*)
  FROM features WHERE features.key > ?1
) WHERE key = ?2`;

/** The conditions of partial indexes, which a query has to repeat in order to use them. */
export const IS_LIVE_MULTI_GEOMETRY = `features.deleted_at_ms IS NULL AND instr(geometry, '"Multi')`;
export const IS_LIVE_WITH_AUTHOR = `
  features.deleted_at_ms IS NULL AND coalesce(features.created_by, features.updated_by) IS NOT NULL`;

/** Roughly the length of a feature's JSON. A vertex takes 40 bytes at full precision. */
export const FEATURE_SIZE_BYTES = 'max(40 * vertex_count, length(attributes))';
export const MAX_SMALL_FEATURE_SIZE_BYTES = 800;
export const IS_LARGE_FEATURE = `${FEATURE_SIZE_BYTES} > ${MAX_SMALL_FEATURE_SIZE_BYTES}`;

export const FEATURE_TABLES = `
CREATE TABLE layers (
  ${VERSIONED_COLUMNS},
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  geometry_type TEXT NOT NULL,
  color TEXT NOT NULL,
  fields TEXT NOT NULL,
  title_field_id TEXT,
  has_labels INTEGER NOT NULL,
  color_field_id TEXT,
  sort_order INTEGER NOT NULL,
  is_visible INTEGER NOT NULL DEFAULT 1,
  -- Unless it is 0, the layer and its features are hidden: 1 by an unfinished import, 2 by an
  -- unfinished merge, and 3 by a purge.
  is_staged INTEGER NOT NULL DEFAULT 0,
  feature_count INTEGER NOT NULL DEFAULT 0,
  complete_count INTEGER NOT NULL DEFAULT 0,
  length_m REAL NOT NULL DEFAULT 0,
  area_m2 REAL NOT NULL DEFAULT 0,
  content_version INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX layers_by_project ON layers (project_id);

CREATE TABLE features (
  ${VERSIONED_COLUMNS},
  layer_key INTEGER NOT NULL REFERENCES layers (key) ON DELETE CASCADE,
  is_form_saved INTEGER NOT NULL,
  accuracy_m REAL,
  heading_deg REAL,
  -- Derived from the attributes and the geometry.
  status TEXT NOT NULL,
  grid_cell INTEGER NOT NULL,
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL,
  vertex_count INTEGER NOT NULL,
  length_m REAL NOT NULL,
  area_m2 REAL NOT NULL,
  -- JSON, and last, so that reading the other columns never walks overflow pages.
  attributes TEXT NOT NULL,
  -- Derived: the normalized attributes, which triggers copy to the search index.
  search_texts TEXT NOT NULL DEFAULT '{}',
  geometry TEXT NOT NULL
) STRICT;

CREATE INDEX features_by_layer ON features (layer_key);

-- Covers viewport counts and aggregates, which then never read the table.
CREATE INDEX features_by_cell
  ON features (layer_key, grid_cell, west, south, east, north, vertex_count, deleted_at_ms)
  WHERE deleted_at_ms IS NULL;

CREATE INDEX multi_features ON features (layer_key) WHERE ${IS_LIVE_MULTI_GEOMETRY};

CREATE INDEX features_with_author ON features (layer_key) WHERE ${IS_LIVE_WITH_AUTHOR};

CREATE INDEX large_features ON features (layer_key) WHERE ${IS_LARGE_FEATURE};

CREATE INDEX deleted_features ON features (deleted_at_ms) WHERE deleted_at_ms IS NOT NULL;

CREATE TRIGGER feature_inserted AFTER INSERT ON features BEGIN
  ${buildStatisticsUpdate('NEW')}
END;

CREATE TRIGGER feature_updated AFTER UPDATE ON features BEGIN
  ${buildStatisticsUpdate('OLD')}
  ${buildStatisticsUpdate('NEW')}
END;

CREATE TRIGGER feature_deleted AFTER DELETE ON features BEGIN
  ${buildStatisticsUpdate('OLD')}
END;

-- The features that are pinned on this device.
CREATE TABLE landmarks (
  feature_key INTEGER PRIMARY KEY REFERENCES features (key) ON DELETE CASCADE
) STRICT;
`;
