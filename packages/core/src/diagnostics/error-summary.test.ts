import { AppError } from '../model/errors.ts';
import { summarizeError } from './error-summary.ts';

function createError(message, frameLines) {
  const error = new Error(message);
  error.stack = [message ? `Error: ${message}` : 'Error', ...frameLines].join('\n');
  return error;
}

test('reports the class, the failure code and the class of the cause', () => {
  const error = new AppError({ code: 'corruptFile' }, 'bad header', { cause: new RangeError('x') });

  expect(summarizeError(error)).toMatchObject({
    errorClass: 'AppError',
    failureCode: 'corruptFile',
    causeClass: 'RangeError',
  });
});

test('takes the class from the prototype, not from the name', () => {
  const error = Object.assign(new TypeError('x'), { name: 'Pole 17' });

  expect(summarizeError(error).errorClass).toBe('TypeError');
});

test.each(['Pole 17', null, { stack: '    at f (a.js:47:10)' }])(
  'reports nothing of the thrown value %j',
  (value) => {
    expect(summarizeError(value)).toEqual({
      errorClass: 'NonError',
      causeClass: null,
      failureCode: null,
      frames: [],
    });
  },
);

test.each(['failed', ''])(
  "keeps the bundle's positions of a Hermes stack with message %j",
  (message) => {
    const error = createError(message, [
      '    at saveFeature (address at /var/App.app/main.jsbundle:1:20345)',
      '    at forEach (native)',
      '    at tryCallOne (address at InternalBytecode.js:1:1180)',
      '    at anonymous (address at /var/App.app/main.jsbundle:1:977)',
    ]);

    expect(summarizeError(error).frames).toEqual([
      { line: 1, column: 20345 },
      { line: 1, column: 977 },
    ]);
  },
);

test('keeps the frames of an AppError', () => {
  expect(summarizeError(new AppError({ code: 'notFound' }, 'no row')).frames).not.toEqual([]);
});

test('does not read a line of the message as a frame', () => {
  const error = createError('invalid note\n    at the gate:47:10', [
    '    at f (main.jsbundle:1:5)',
  ]);

  expect(summarizeError(error).frames).toEqual([{ line: 1, column: 5 }]);
});

test('reports no frames when the message cannot be told from them', () => {
  const error = createError('invalid note\n    at the gate:47:10', []);
  error.message = 'replaced';

  expect(summarizeError(error).frames).toEqual([]);
});

test('keeps 30 frames of a deep stack', () => {
  const error = createError('overflow', Array(500).fill('    at f (main.jsbundle:1:5)'));

  expect(summarizeError(error).frames).toHaveLength(30);
});
