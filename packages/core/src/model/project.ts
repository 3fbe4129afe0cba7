import type { Camera } from '../geo/types.ts';

export interface Project {
  id: string;
  name: string;
  description: string;
  /** Null for a project that is drawn on the world overview alone. */
  mapId: string | null;
  /** The layer that the user last chose to collect into. Local to this device. */
  activeLayerId: string | null;
  /** The view when the map was last open. Local to this device. */
  lastCamera: Camera | null;
  /** The base map that the project's file named, while the catalog does not have it. */
  missingMapName: string | null;
  /** When the whole project was last sent or backed up from this device. */
  sentAtMs: number | null;
  /** The edits and merged changes since then, or since the project came to this device. */
  unsentChangeCount: number;
  /** True from a merge until the project is next edited or sent. */
  canUndoMerge: boolean;
  createdAtMs: number;
  /** When anything in the project last changed. */
  updatedAtMs: number;
}
