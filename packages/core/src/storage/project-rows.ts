import type { Project } from '../model/project.ts';
import type { Mirror } from './mirror.ts';

export interface ProjectRow {
  id: string;
  name: string;
  description: string;
  map_id: string | null;
  active_layer_id: string | null;
  last_camera: string | null;
  missing_map_name: string | null;
  missing_map_size_bytes: number | null;
  sent_at_ms: number | null;
  unsent_change_count: number;
  undoable_merge_key: number | null;
  created_at_ms: number;
  updated_at_ms: number;
}

export const PROJECT_MIRROR: Mirror<'projects', ProjectRow> = {
  table: 'projects',
  condition: 'deleted_at_ms IS NULL AND is_staged = 0',
  toEntity: (row): Project => ({
    id: row.id,
    name: row.name,
    description: row.description,
    mapId: row.map_id,
    activeLayerId: row.active_layer_id,
    lastCamera: row.last_camera === null ? null : JSON.parse(row.last_camera),
    missingMapName: row.missing_map_name,
    sentAtMs: row.sent_at_ms,
    unsentChangeCount: row.unsent_change_count,
    canUndoMerge: row.undoable_merge_key !== null,
    createdAtMs: row.created_at_ms,
    updatedAtMs: row.updated_at_ms,
  }),
};
