import { DIAGNOSTICS_TABLES } from './diagnostics.ts';

/**
 * The columns of every row that travels between devices. A revision is `replicaId:counter`.
 * `field_revisions` holds one for each field that changed after creation, deletion included.
 */
export const VERSIONED_COLUMNS = `
  key INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  created_revision TEXT NOT NULL,
  field_revisions TEXT NOT NULL DEFAULT '{}',
  created_at_ms INTEGER NOT NULL,
  updated_at_ms INTEGER NOT NULL,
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
  -- A staged project belongs to an import that has not finished.
  is_staged INTEGER NOT NULL DEFAULT 0
) STRICT;

-- A project's version vector: the highest counter seen from each replica.
CREATE TABLE project_versions (
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  replica_id TEXT NOT NULL,
  counter INTEGER NOT NULL,
  PRIMARY KEY (project_id, replica_id)
) STRICT, WITHOUT ROWID;

-- What remains of a purged row, so that a merge cannot bring it back.
CREATE TABLE tombstones (
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  revision TEXT NOT NULL,
  PRIMARY KEY (project_id, id)
) STRICT, WITHOUT ROWID;
${DIAGNOSTICS_TABLES}`;
