import type { Bounds, Geometry } from '../geo/types.ts';
import type { Field } from './field.ts';
import type { SharedTable } from './shared-row.ts';

/** `local` is this device's project, and `incoming` is the file. */
export type MergeSide = 'local' | 'incoming';

export type ChangeType = 'new' | 'updated' | 'deleted';

/** What the first look at a project file tells. */
export interface ProjectFileSummary {
  projectId: string;
  projectName: string;
  isTemplate: boolean;
  sentBy: string | null;
  sentAtMs: number;
  baseMapName: string | null;
  /** The map in the catalog that is taken to be the file's base map. */
  mapId: string | null;
  /** True when this device has the project, if only in "Recently deleted". */
  isKnownProject: boolean;
}

export interface MergeItem {
  table: SharedTable;
  id: string;
  /** A name, a feature's title value or a mark's text. */
  title: string | null;
  /** Of a feature's layer. */
  layerName: string | null;
  /** Of a layer, of a feature's layer or of a mark. */
  color: string | null;
}

/** A feature's attachments count as a change to the feature, so `table` is never `attachments`. */
export interface MergeChange extends MergeItem {
  key: number;
  type: ChangeType;
  /** Of a feature or a mark: the new geometry, or the one that is deleted. */
  geometry: Geometry | null;
  /** What differs in an updated item. */
  subjects: MergeSubject[];
}

export type MergeProperty =
  /** Whether the item, or its field `fieldLabel`, is deleted. */
  | 'existence'
  /** A feature's value in the field `fieldLabel`. */
  | 'attribute'
  | 'attachments'
  | 'geometry'
  | 'headingDeg'
  | 'isFormSaved'
  | 'name'
  | 'description'
  | 'color'
  | 'titleFieldId'
  | 'hasLabels'
  | 'colorFieldId'
  | 'order'
  | 'fieldOrder'
  | 'text'
  | 'widthPx'
  | 'points'
  // Properties of the field `fieldLabel`.
  | 'label'
  | 'type'
  | 'isRequired'
  | 'prefill'
  | 'choice'
  | 'choiceOrder';

export interface MergeSubject {
  property: MergeProperty;
  fieldLabel: string | null;
}

export type ConflictValue =
  | { kind: 'deleted' }
  /** The side that edited the item or added to it. `featureCount` is 0 unless it is in a layer. */
  | { kind: 'kept'; featureCount: number }
  | { kind: 'empty' }
  | { kind: 'text'; text: string }
  | { kind: 'attribute'; field: Field; value: string | number }
  | { kind: 'number'; value: number }
  | { kind: 'boolean'; value: boolean }
  | { kind: 'color'; color: string }
  | { kind: 'geometry'; geometry: Geometry }
  /** The field, whose `prefill` is the value. */
  | { kind: 'prefill'; field: Field }
  | { kind: 'points'; pointCount: number };

export interface MergeConflict extends MergeItem, MergeSubject {
  key: number;
  local: ConflictValue;
  incoming: ConflictValue;
  /** Null until the user decides. */
  resolution: MergeSide | null;
}

/** Things that both sides seem to have added separately. A merge keeps both. */
export type DuplicateWarning =
  | { kind: 'features'; layerName: string; localLayerName: string; count: number }
  | { kind: 'layer'; layerName: string }
  | { kind: 'field'; layerName: string; fieldLabel: string };

/** A staged merge. Nothing in the project changes until it is applied. */
export interface MergeReview {
  mergeKey: number;
  file: ProjectFileSummary;
  /** The project that will change, or that will be created. */
  projectId: string;
  isNewProject: boolean;
  changeCounts: Record<ChangeType, number>;
  /** Of new attachments, and of the photos among them. */
  attachmentCount: number;
  photoCount: number;
  conflictCount: number;
  /** Of the conflicts that an earlier review of the same file decided. */
  keptDecisionCount: number;
  /** True when the merge would change the feature or layer of a draft, which applying refuses. */
  isBlockedByDraft: boolean;
  /** Of the changes and conflicts that have a geometry. */
  shapeCount: number;
  /** Of the features and marks that change or conflict. */
  bounds: Bounds | null;
  duplicates: DuplicateWarning[];
  /** True when another program edited the file after it was sent. Those edits are merged too. */
  isEditedExternally: boolean;
  /** Tables that another program added or edited in a way that cannot be merged. */
  skippedTableNames: string[];
}

export interface MergeShape {
  type: ChangeType | 'conflict';
  geometry: Geometry;
  color: string;
}
