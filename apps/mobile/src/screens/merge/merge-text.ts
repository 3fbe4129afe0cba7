import type {
  ChangeType,
  DuplicateWarning,
  MergeChange,
  MergeItem,
  MergeProperty,
  MergeReview,
  MergeSide,
  MergeSubject,
  ProjectFileSummary,
} from '@offline-mapper/core/model/merge.ts';
import type { SharedTable } from '@offline-mapper/core/model/shared-row.ts';
import { formatDateTime } from '../../text/dates.ts';
import type { Message } from '../../text/errors.ts';
import { formatCount, formatNumber } from '../../text/numbers.ts';
import { joinPhrases } from '../../text/phrases.ts';

export const CHANGE_TYPES = ['new', 'updated', 'deleted'] as const;

export const CHANGE_LABELS: Record<ChangeType, string> = {
  new: 'New',
  updated: 'Updated',
  deleted: 'Deleted',
};

const TABLE_LABELS: Record<SharedTable, string> = {
  projects: 'Project',
  layers: 'Layer',
  features: 'Feature',
  attachments: 'Attachment',
  tracks: 'Track',
  marks: 'Mark',
  bookmarks: 'Bookmark',
};

const PROPERTY_LABELS: Record<MergeProperty, string> = {
  existence: 'Deleted or kept',
  attribute: 'Value',
  attachments: 'Attachments',
  geometry: 'Shape',
  headingDeg: 'Direction',
  isFormSaved: 'Form filled in',
  name: 'Name',
  description: 'Description',
  color: 'Colour',
  titleFieldId: 'Title field',
  hasLabels: 'Labels',
  colorFieldId: 'Colour by',
  order: 'Order',
  fieldOrder: 'Order of fields',
  text: 'Text',
  widthPx: 'Width',
  points: 'Recorded points',
  label: 'Label',
  type: 'Type',
  isRequired: 'Required',
  prefill: 'Starting value',
  choice: 'Choice',
  choiceOrder: 'Order of choices',
};

export function formatItemTitle({ title, table }: MergeItem): string {
  return title ?? `Unnamed ${TABLE_LABELS[table].toLowerCase()}`;
}

/** Returns a feature's layer, and for any other item its kind. */
export function formatItemKind({ layerName, table }: MergeItem): string {
  return table === 'features' && layerName !== null ? layerName : TABLE_LABELS[table];
}

/** Returns "Condition" for a value, "Colour", or "Height: Required" for a field's property. */
export function formatSubject({ property, fieldLabel }: MergeSubject): string {
  if (fieldLabel === null) return PROPERTY_LABELS[property];
  if (property === 'attribute') return fieldLabel;
  if (property === 'existence') return `Field “${fieldLabel}”`;
  return `${fieldLabel}: ${PROPERTY_LABELS[property]}`;
}

/** Returns "Poles", or "Poles · Condition · Shape" for an update. */
export function describeChange(change: MergeChange): string {
  return [formatItemKind(change), ...change.subjects.map(formatSubject)].join(' · ');
}

export function formatSide(side: MergeSide, { sentBy }: ProjectFileSummary): string {
  return side === 'local' ? 'Mine' : (sentBy ?? 'Theirs');
}

/** Returns "Line 4 inspection, from Crew B". */
export function formatFileTitle({ projectName, sentBy }: ProjectFileSummary): string {
  return sentBy === null ? projectName : `${projectName}, from ${sentBy}`;
}

export function describeSending({ isTemplate, sentAtMs }: ProjectFileSummary): string {
  return `${isTemplate ? 'Template, sent' : 'Sent'} ${formatDateTime(sentAtMs)}`;
}

export function countChanges({ changeCounts }: MergeReview): number {
  return changeCounts.new + changeCounts.updated + changeCounts.deleted;
}

export function isEmptyMerge(review: MergeReview): boolean {
  return countChanges(review) + review.conflictCount === 0;
}

/** Returns "42 new · 1 deleted · 2 conflicts decided", without the counts that are zero. */
export function describeMerge({ changeCounts, conflictCount }: MergeReview): string {
  const parts = CHANGE_TYPES.filter((type) => changeCounts[type] > 0).map(
    (type) => `${formatNumber(changeCounts[type])} ${CHANGE_LABELS[type].toLowerCase()}`,
  );
  if (conflictCount > 0) parts.push(`${formatCount(conflictCount, 'conflict')} decided`);
  return joinPhrases(parts);
}

export function describeDuplicate(warning: DuplicateWarning): Message {
  switch (warning.kind) {
    case 'features':
      return {
        title: formatCount(warning.count, 'likely duplicate'),
        detail: `“${warning.layerName}” brings features that you already have in “${warning.localLayerName}”. Merging keeps both.`,
      };
    case 'layer':
      return {
        title: `You both added a layer “${warning.layerName}”`,
        detail: 'Merging keeps both layers.',
      };
    case 'field':
      return {
        title: `You both added a field “${warning.fieldLabel}”`,
        detail: `Merging keeps both fields in “${warning.layerName}”.`,
      };
  }
}

export function describeSkippedTables(tableNames: readonly string[]): Message {
  const names = tableNames.map((name) => `“${name}”`).join(', ');
  return {
    title: `${formatCount(tableNames.length, 'layer')} will be left out`,
    detail: `Another program added or changed ${names}. To get that too, open this file again and import it as plain data.`,
  };
}
