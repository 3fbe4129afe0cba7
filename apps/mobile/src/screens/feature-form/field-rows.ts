import type { Field } from '@offline-mapper/core/model/field.ts';
import { formatFieldLabel } from '../../fields/field-text.ts';

/** A longer label would wrap in half a row, and misalign the two inputs. */
const MAX_COMPACT_LABEL_LENGTH = 20;

/** One field, or two side by side. */
export type FieldRow = [Field] | [Field, Field];

function isCompact(field: Field): boolean {
  const hasShortValue = field.type === 'number' || field.type === 'date';
  return hasShortValue && formatFieldLabel(field).length <= MAX_COMPACT_LABEL_LENGTH;
}

/** Keeps the order of `fields`. With `canPair`, neighbouring numbers and dates share a row. */
export function arrangeFieldRows(fields: readonly Field[], canPair: boolean): FieldRow[] {
  const rows: FieldRow[] = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    if (canPair && lastRow?.length === 1 && isCompact(lastRow[0]) && isCompact(field)) {
      rows[rows.length - 1] = [lastRow[0], field];
    } else {
      rows.push([field]);
    }
  }
  return rows;
}
