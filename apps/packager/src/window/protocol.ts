// What the server and the browser exchange. routes.ts validates the requests.
import type { ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';
import type { Bounds, GeometryType } from '@offline-mapper/core/geo/types.ts';
import type { Layer } from '@offline-mapper/core/model/layer.ts';

export interface DirectoryEntry {
  name: string;
  path: string;
  kind: 'directory' | 'imagery' | 'geodata' | 'other';
  /** Null for a directory, which a File Geodatabase is too. */
  sizeBytes: number | null;
}

export interface DirectoryLink {
  name: string;
  path: string;
}

export interface DirectoryListing {
  path: string;
  parentPath: string | null;
  /** Directories first. */
  entries: DirectoryEntry[];
  shortcuts: DirectoryLink[];
}

export interface ImageryDescription {
  format: string;
  width: number;
  height: number;
  crsName: string;
  resolutionM: number;
}

export interface InputDescription {
  bounds: Bounds;
  imagery: ImageryDescription | null;
  layers: { geometryType: GeometryType; featureCount: number }[];
  notices: string[];
  /** True when the result depends on an answer, which the user may want to change. */
  hasAnswers: boolean;
}

export type InputProgress =
  | { status: 'reading'; fraction: number }
  | { status: 'question'; question: ReadQuestion; isForImagery: boolean }
  | { status: 'failed'; message: string }
  | ({ status: 'ready' } & InputDescription);

export type InputState = { id: string; name: string } & InputProgress;

export interface DetailLevel {
  /** Null for a map without imagery. */
  imagery: { maxZoom: number; resolutionM: number } | null;
  estimatedSizeBytes: number;
}

export interface BuildSettings {
  name: string;
  /** Absent for a map without imagery. */
  maxZoom?: number;
  password: string | null;
}

export interface BuiltMap {
  /** New for each build. */
  id: string;
  name: string;
  fileName: string;
  sizeBytes: number;
  isProtected: boolean;
  bounds: Bounds;
  tiles: { tileCount: number; minZoom: number; maxZoom: number } | null;
  layers: Layer[];
}

export type BuildState =
  | { status: 'idle' }
  | { status: 'building'; name: string; label: string; fraction: number; elapsedMs: number }
  | { status: 'failed'; message: string }
  | { status: 'built'; map: BuiltMap };

export interface WindowState {
  inputs: InputState[];
  /** From the finest to the coarsest. Empty while no input is ready. */
  detailLevels: DetailLevel[];
  build: BuildState;
}
