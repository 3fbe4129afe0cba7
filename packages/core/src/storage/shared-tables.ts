import type { SharedTable } from '../model/shared-row.ts';

/** The project id of a row of each table, in SQL. */
export const PROJECT_ID_BY_TABLE: Record<SharedTable, string> = {
  projects: 'id',
  layers: 'project_id',
  features: '(SELECT project_id FROM layers WHERE layers.key = layer_key)',
  attachments: `(
    SELECT project_id FROM features JOIN layers ON layers.key = layer_key
    WHERE features.id = feature_id)`,
  tracks: 'project_id',
  marks: 'project_id',
  bookmarks: 'project_id',
};

/** `SharedRow.parentId` for a row of each table, in SQL. */
export const PARENT_ID_BY_TABLE: Record<SharedTable, string> = {
  ...PROJECT_ID_BY_TABLE,
  features: '(SELECT id FROM layers WHERE layers.key = layer_key)',
  attachments: 'feature_id',
};

/** The `is_staged` of a track, a layer or a project that a merge keeps hidden. An import's is 1. */
export const STAGED_BY_MERGE = 2;
