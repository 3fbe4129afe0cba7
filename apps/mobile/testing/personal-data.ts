import { AppError } from '@offline-mapper/core/model/errors.ts';

const PERSONAL_TEXT =
  'Kowalska well 47.51234,10.98765 /files/Smith farm.gpkg\n    at gate:51234:98765';

/** Matches any part of `PERSONAL_TEXT`. */
export const PERSONAL_DATA_PATTERN = /Kowalska|51234|98765|Smith|\/files\/|gate/;

function createErrorWithEveryField() {
  const error = new TypeError(PERSONAL_TEXT, { cause: new Error(PERSONAL_TEXT) });
  return Object.assign(error, {
    name: PERSONAL_TEXT,
    code: PERSONAL_TEXT,
    componentStack: PERSONAL_TEXT,
    failure: { code: PERSONAL_TEXT },
    stack: `TypeError: ${PERSONAL_TEXT}\n    at f (main.jsbundle:1:5)`,
  });
}

function createErrorWithPersonalFrame() {
  const error = new Error('failed');
  error.stack =
    'Error: failed\n    at Kowalska (address at /files/Smith/main.jsbundle?name=gate:1:5)';
  return error;
}

/** Returns thrown values that between them have personal data in every text field. */
export function createPersonalErrors() {
  return [
    createErrorWithEveryField(),
    createErrorWithPersonalFrame(),
    new AppError({ code: 'corruptFile', name: PERSONAL_TEXT }, PERSONAL_TEXT, {
      cause: PERSONAL_TEXT,
    }),
    new AggregateError([new Error(PERSONAL_TEXT)], PERSONAL_TEXT),
    { message: PERSONAL_TEXT, stack: PERSONAL_TEXT },
    PERSONAL_TEXT,
  ];
}
