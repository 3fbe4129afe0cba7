import { VERSIONED_COLUMNS } from './projects.ts';

export const TRACK_TABLES = `
CREATE TABLE tracks (
  ${VERSIONED_COLUMNS},
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  status TEXT NOT NULL,
  altitude_reference TEXT,
  started_at_ms INTEGER,
  ended_at_ms INTEGER,
  recorded_ms INTEGER NOT NULL DEFAULT 0,
  -- Running totals of the points. The bounds and the position are JSON.
  point_count INTEGER NOT NULL DEFAULT 0,
  segment_count INTEGER NOT NULL DEFAULT 0,
  distance_m REAL NOT NULL DEFAULT 0,
  bounds TEXT,
  start_position TEXT,
  -- Local to this device. A staged track belongs to an import that has not finished.
  is_visible INTEGER NOT NULL DEFAULT 1,
  is_staged INTEGER NOT NULL DEFAULT 0,
  is_interrupted INTEGER NOT NULL DEFAULT 0,
  resumed_at_ms INTEGER,
  last_fix_at_ms INTEGER,
  last_usable_fix_at_ms INTEGER,
  filter_state TEXT,
  -- The replica id of the process that last recorded.
  recorder_id TEXT
) STRICT;

CREATE INDEX tracks_by_project ON tracks (project_id);

-- At most one track is recording or paused.
CREATE UNIQUE INDEX active_track ON tracks (status <> 'saved') WHERE status <> 'saved';

-- Append-only. point_index counts from 0 without gaps.
CREATE TABLE track_points (
  track_key INTEGER NOT NULL REFERENCES tracks (key) ON DELETE CASCADE,
  point_index INTEGER NOT NULL,
  segment INTEGER NOT NULL,
  longitude REAL NOT NULL,
  latitude REAL NOT NULL,
  altitude_m REAL,
  time_ms INTEGER,
  accuracy_m REAL,
  distance_m REAL NOT NULL,
  PRIMARY KEY (track_key, point_index)
) STRICT, WITHOUT ROWID;

-- Derived from the points, for drawing: each run of points at several tolerances.
CREATE TABLE track_chunks (
  track_key INTEGER NOT NULL REFERENCES tracks (key) ON DELETE CASCADE,
  tolerance_m REAL NOT NULL,
  chunk_index INTEGER NOT NULL,
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL,
  vertex_count INTEGER NOT NULL,
  geometry TEXT NOT NULL,
  UNIQUE (track_key, tolerance_m, chunk_index)
) STRICT;

-- Covers the search for a viewport, which then never reads geometry that it does not draw.
CREATE INDEX track_chunks_by_bounds
  ON track_chunks (track_key, tolerance_m, west, south, east, north, vertex_count);

-- Derived from the points: the running totals of the statistics, as JSON. They are not in tracks,
-- whose row each fix rewrites.
CREATE TABLE track_summaries (
  track_key INTEGER PRIMARY KEY REFERENCES tracks (key) ON DELETE CASCADE,
  summary TEXT NOT NULL
) STRICT;
`;
