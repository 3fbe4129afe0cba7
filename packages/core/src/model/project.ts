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
  createdAtMs: number;
  /** When anything in the project last changed. */
  updatedAtMs: number;
}
