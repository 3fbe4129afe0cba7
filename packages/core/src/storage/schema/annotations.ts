import { VERSIONED_COLUMNS } from './projects.ts';

export const ANNOTATION_TABLES = `
CREATE TABLE marks (
  ${VERSIONED_COLUMNS},
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  text TEXT,
  color TEXT NOT NULL,
  width_px REAL NOT NULL,
  geometry TEXT NOT NULL
) STRICT;

CREATE INDEX marks_by_project ON marks (project_id);

-- Local to this device. The marks of a project without a row are visible.
CREATE TABLE mark_layers (
  id TEXT PRIMARY KEY REFERENCES projects (id) ON DELETE CASCADE,
  is_visible INTEGER NOT NULL
) STRICT;

CREATE TABLE bookmarks (
  ${VERSIONED_COLUMNS},
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  bounds TEXT NOT NULL,
  zoom REAL NOT NULL
) STRICT;

CREATE INDEX bookmarks_by_project ON bookmarks (project_id);
`;
