import { VERSIONED_COLUMNS } from './projects.ts';

export const COLLECTION_TABLES = `
-- Each row owns its files: no two rows share a path.
CREATE TABLE attachments (
  ${VERSIONED_COLUMNS},
  feature_id TEXT NOT NULL REFERENCES features (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  file_path TEXT NOT NULL,
  mime TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  duration_s REAL,
  sha256 TEXT NOT NULL,
  thumbnail_path TEXT,
  levels TEXT
) STRICT;

CREATE INDEX attachments_by_feature ON attachments (feature_id);

-- The tables below are local to this device and take no revisions.

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL UNIQUE REFERENCES projects (id) ON DELETE CASCADE,
  layer_id TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
  feature_id TEXT REFERENCES features (id) ON DELETE CASCADE,
  step TEXT NOT NULL,
  accuracy_m REAL,
  form TEXT NOT NULL,
  added_attachments TEXT NOT NULL,
  removed_attachment_ids TEXT NOT NULL
) STRICT;

-- Apart from drafts, so that a keystroke never rewrites a large geometry.
CREATE TABLE draft_sketches (
  draft_id TEXT PRIMARY KEY REFERENCES drafts (id) ON DELETE CASCADE,
  sketch TEXT NOT NULL
) STRICT;

-- What "remember the last value" and auto-numbering continue from, by field id.
CREATE TABLE prefill_values (
  layer_id TEXT PRIMARY KEY REFERENCES layers (id) ON DELETE CASCADE,
  feature_id TEXT NOT NULL,
  attributes TEXT NOT NULL
) STRICT;

-- What the open camera's result is for, and that result once it has arrived.
CREATE TABLE pending_capture (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  target TEXT NOT NULL,
  source TEXT
) STRICT;

-- The bulk edit that has committed some of its batches. change and start_versions are JSON.
CREATE TABLE bulk_edits (
  id TEXT PRIMARY KEY,
  layer_id TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
  change TEXT NOT NULL,
  start_versions TEXT NOT NULL,
  processed_count INTEGER NOT NULL,
  changed_count INTEGER NOT NULL
) STRICT;

-- Apart from bulk_edits, so that a batch never rewrites a large selection.
CREATE TABLE bulk_edit_selections (
  edit_id TEXT PRIMARY KEY REFERENCES bulk_edits (id) ON DELETE CASCADE,
  feature_ids TEXT NOT NULL
) STRICT;

-- An edit of a layer's fields that the features after last_feature_key do not follow yet.
CREATE TABLE backfills (
  key INTEGER PRIMARY KEY,
  layer_id TEXT NOT NULL REFERENCES layers (id) ON DELETE CASCADE,
  removed_field_ids TEXT NOT NULL,
  last_feature_key INTEGER NOT NULL
) STRICT;
`;
