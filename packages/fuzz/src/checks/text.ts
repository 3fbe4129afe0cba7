import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { parseAngle, parseCoordinates } from '@offline-mapper/core/geo/coordinate-parser.ts';
import { COORDINATE_FORMATS, formatCoordinates } from '@offline-mapper/core/geo/coordinate-text.ts';
import { getCrsName, resolveCrs } from '@offline-mapper/core/geo/crs/crs.ts';
import { formatNumberInput, parseNumber } from '@offline-mapper/core/model/number-text.ts';
import type { Check } from './check.ts';

export const checkCrs: Check = async (path) => {
  const text = await readFile(path, 'utf8');
  getCrsName(text);
  const crs = resolveCrs(text);
  if ('problem' in crs) return 'refused';
  try {
    crs.toWgs84?.([10, 47]);
    return 'accepted';
  } catch {
    // The readers count a position that proj4 throws for as out of range.
    return 'refused';
  }
};

export const checkCoordinates: Check = async (path) => {
  const text = await readFile(path, 'utf8');
  const angle = parseAngle(text, 'latitude');
  if (angle.isValid) assert.ok(Math.abs(angle.angleDeg) <= 90, `angleDeg is ${angle.angleDeg}`);
  const parsed = parseCoordinates(text);
  if (!parsed.isValid) return 'refused';
  const { position } = parsed;
  assert.ok(Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90, `position is ${position}`);
  for (const format of COORDINATE_FORMATS) {
    assert.doesNotMatch(formatCoordinates(position, format), /NaN|undefined/);
  }
  return 'accepted';
};

export const checkNumber: Check = async (path) => {
  const result = parseNumber(await readFile(path, 'utf8'));
  if ('problem' in result) return 'refused';
  assert.ok(Number.isFinite(result.value), `value is ${result.value}`);
  assert.deepEqual(parseNumber(formatNumberInput(result.value)), result);
  return 'accepted';
};
