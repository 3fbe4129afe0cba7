import type { Operation } from '../operation.ts';
import { ATTACHING } from './attaching.ts';
import { BULK_EDITING } from './bulk-editing.ts';
import { IMPORTING_MAP } from './importing-map.ts';
import { IMPORTING } from './importing.ts';
import { MERGING } from './merging.ts';
import { MIGRATING } from './migrating.ts';
import { RECORDING } from './recording.ts';
import { RESTORING } from './restoring.ts';
import { SAVING } from './saving.ts';

export const OPERATIONS: readonly Operation[] = [
  SAVING,
  ATTACHING,
  RECORDING,
  IMPORTING,
  IMPORTING_MAP,
  MERGING,
  MIGRATING,
  RESTORING,
  BULK_EDITING,
];

export function getOperation(name: string): Operation {
  const operation = OPERATIONS.find((candidate) => candidate.name === name);
  if (operation) return operation;
  const names = OPERATIONS.map((candidate) => candidate.name).join(', ');
  throw new RangeError(`operation must be one of ${names}, received ${name}`);
}
