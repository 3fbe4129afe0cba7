// Typed and free of Jest globals, because the benchmark and the Playwright tests import it too.
import type { AttributeValue } from '../src/model/field.ts';
import type { FeatureSelection } from '../src/storage/bulk-edit-rows.ts';
import { createBulkEdit, runBulkEdit } from '../src/storage/bulk-edits.ts';
import type { Storage } from '../src/storage/context.ts';

/** Sets one field, or empties it with null, and returns how many features changed. */
export async function setFeatureValues(
  storage: Storage,
  selection: FeatureSelection,
  fieldId: string,
  value: AttributeValue | null,
): Promise<number> {
  const edit = createBulkEdit(storage, selection, { kind: 'setValue', fieldId, value });
  return (await runBulkEdit(storage, edit)).changedCount;
}

/** Moves the features into or out of "Recently deleted", and returns how many moved. */
export async function setFeaturesDeleted(
  storage: Storage,
  selection: FeatureSelection,
  isDeleted: boolean,
): Promise<number> {
  const edit = createBulkEdit(storage, selection, { kind: isDeleted ? 'delete' : 'restore' });
  return (await runBulkEdit(storage, edit)).changedCount;
}
