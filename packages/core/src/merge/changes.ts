import type { ChangeType, MergeSubject } from '../model/merge.ts';
import {
  fromLayerValues,
  getFieldKey,
  listChangedKeys,
  listLayerChanges,
  parseAttributeKey,
  parseFieldKey,
} from '../model/row-values.ts';
import { DELETION_FIELD, type SharedRow } from '../model/shared-row.ts';
import { describeSubject } from './describe.ts';
import { isLive } from './merge-row.ts';
import type { LayerPlan, RowPlan } from './plan.ts';

export interface Change {
  type: ChangeType;
  subjects: MergeSubject[];
}

/** A field that comes or goes is one change, rather than one for each property and each value. */
function listShownKeys(previous: SharedRow, next: SharedRow, layer?: LayerPlan): string[] {
  if (next.table === 'layers') {
    const keys = listLayerChanges(fromLayerValues(previous.values), fromLayerValues(next.values));
    if (previous.values.order !== next.values.order) keys.push('order');
    return keys.filter((key) => {
      const { fieldId, property } = parseFieldKey(key) ?? {};
      return !fieldId || property === 'existence' || !keys.includes(getFieldKey(fieldId));
    });
  }
  return listChangedKeys(previous.values, next.values).filter(
    (key) => parseAttributeKey(key) === null || layer?.attributeKeys.has(key),
  );
}

/** Returns the attachments whose files this device lacks, apart from those that replace a duplicate. */
export function listNewAttachments(attachments: readonly RowPlan[]): SharedRow[] {
  const localHashes = attachments.map(({ local }) => isLive(local) && local.row?.values.sha256);
  return attachments
    .filter(({ local, next }) => !isLive(local) && isLive(next))
    .flatMap(({ next }) => next.row ?? [])
    .filter(({ values }) => !localHashes.includes(values.sha256));
}

function haveAttachmentsChanged(attachments: readonly RowPlan[]): boolean {
  const listFiles = (state: 'local' | 'next'): string =>
    attachments
      .filter((plan) => isLive(plan[state]))
      .map((plan) => `${plan[state].row?.values.sha256} ${plan[state].row?.values.name}`)
      .sort()
      .join();
  return listFiles('local') !== listFiles('next');
}

/** Returns what the user will see change in the row, apart from its conflicts. */
export function findChange(
  plan: RowPlan,
  layer?: LayerPlan,
  attachments: readonly RowPlan[] = [],
): Change | null {
  const { local, next, conflicts } = plan;
  if (conflicts.some(({ key }) => key === DELETION_FIELD)) return null;
  if (isLive(local) !== isLive(next))
    return { type: isLive(next) ? 'new' : 'deleted', subjects: [] };
  if (!local.row || !next.row || !isLive(next)) return null;
  const subjects = listShownKeys(local.row, next.row, layer)
    .filter((key) => !conflicts.some((conflict) => conflict.key === key))
    .map((key) => describeSubject(key, layer));
  if (haveAttachmentsChanged(attachments))
    subjects.push({ property: 'attachments', fieldLabel: null });
  const distinctSubjects = new Map(subjects.map((subject) => [JSON.stringify(subject), subject]));
  return subjects.length > 0 ? { type: 'updated', subjects: [...distinctSubjects.values()] } : null;
}
