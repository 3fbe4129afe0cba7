import { DIAGNOSTICS_TABLES } from './diagnostics.ts';

/**
 * The columns of every row that travels between devices. A revision is `replicaId:counter`.
 * `field_revisions` holds one for each field that changed after creation, deletion included.
 * Where devices wrote the same value independently, it holds their revisions, separated by spaces.
 * Its `replica:ID` keys hold each replica's latest revision of the row.
 */
export const VERSIONED_COLUMNS = `
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  created_revision TEXT NOT NULL,
  field_revisions TEXT NOT NULL DEFAULT '{}',
  created_at_ms INTEGER NOT NULL,
  updated_at_ms INTEGER NOT NULL,
  created_by TEXT,
  updated_by TEXT,
  deleted_at_ms INTEGER`;

export const PROJECT_TABLES = `
-- Each value is JSON.
CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID;

CREATE TABLE maps (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  format TEXT NOT NULL,
  file_path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  -- MapContent as JSON. NULL for a protected map, whose content is never stored.
  content TEXT,
  added_at_ms INTEGER NOT NULL
) STRICT;

-- Keyed by the protected file's salt, so that importing it again does not end a lockout.
CREATE TABLE password_attempts (
  salt BLOB PRIMARY KEY,
  failed_count INTEGER NOT NULL,
  last_attempt_at_ms INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE projects (
  ${VERSIONED_COLUMNS},
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  map_id TEXT REFERENCES maps (id) ON DELETE SET NULL,
  active_layer_id TEXT,
  last_camera TEXT,
  -- The base map that a project file named, while the catalog does not have it.
  missing_map_name TEXT,
  missing_map_size_bytes INTEGER,
  sent_at_ms INTEGER,
  unsent_change_count INTEGER NOT NULL DEFAULT 0,
  undoable_merge_key INTEGER,
  -- A staged project belongs to an import that has not finished.
  is_staged INTEGER NOT NULL DEFAULT 0
) STRICT;

-- A project's version vector: the highest counter seen from each replica.
CREATE TABLE project_versions (
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  replica_id TEXT NOT NULL,
  counter INTEGER NOT NULL,
  -- The highest counter seen in a template, which holds forms but no data.
  form_counter INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (project_id, replica_id)
) STRICT, WITHOUT ROWID;

-- What remains of a purged row, so that a merge cannot bring it back.
CREATE TABLE tombstones (
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  table_name TEXT NOT NULL,
  revision TEXT NOT NULL,
  PRIMARY KEY (project_id, id)
) STRICT, WITHOUT ROWID;
${DIAGNOSTICS_TABLES}`;
