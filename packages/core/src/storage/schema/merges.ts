/* Local to this device. */
export const MERGE_TABLES = `
-- A merge that is staged for review, or that was applied and can be undone.
CREATE TABLE merges (
  key INTEGER PRIMARY KEY AUTOINCREMENT,
  project_id TEXT NOT NULL,
  -- JSON: what staging found out, then what undoing restores besides the rows.
  state TEXT NOT NULL DEFAULT '{}'
) STRICT;

-- The file's rows that differ from this device's, with what the review says of each.
CREATE TABLE merge_rows (
  key INTEGER PRIMARY KEY,
  merge_key INTEGER NOT NULL,
  table_name TEXT NOT NULL,
  id TEXT NOT NULL,
  parent_id TEXT,
  -- JSON. NULL for a local row that the file affects without holding it.
  incoming TEXT,
  UNIQUE (merge_key, id)
) STRICT;

CREATE INDEX merge_rows_by_table ON merge_rows (merge_key, table_name);

-- The review's list and map. type is new, updated, deleted or conflict.
CREATE TABLE merge_items (
  key INTEGER PRIMARY KEY,
  merge_key INTEGER NOT NULL,
  type TEXT NOT NULL,
  row_id TEXT NOT NULL,
  -- Of a conflict: the key of its value, and its id in merge_decisions.
  value_key TEXT,
  conflict_id TEXT,
  description TEXT NOT NULL,
  geometry TEXT
) STRICT;

CREATE INDEX merge_items_by_type ON merge_items (merge_key, type);

-- The side that the user chose. It stays when a review is left, until the project's next merge.
CREATE TABLE merge_decisions (
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  conflict_id TEXT NOT NULL,
  resolution TEXT NOT NULL,
  PRIMARY KEY (project_id, conflict_id)
) STRICT, WITHOUT ROWID;

-- Each row before and after the merge: its columns as JSON, or its tombstone's revision, or neither.
CREATE TABLE merge_writes (
  key INTEGER PRIMARY KEY,
  merge_key INTEGER NOT NULL,
  table_name TEXT NOT NULL,
  id TEXT NOT NULL,
  -- The hidden track that holds the points that are not in use.
  spare_track_id TEXT,
  previous_tombstone TEXT,
  next_tombstone TEXT,
  -- Set for the update of a stored feature, which has only the columns that changed_names lists.
  feature_key INTEGER,
  changed_names TEXT,
  previous_columns TEXT,
  next_columns TEXT,
  previous_tokens TEXT,
  next_tokens TEXT
) STRICT;

CREATE INDEX merge_writes_by_table ON merge_writes (merge_key, table_name, changed_names, feature_key);
`;
