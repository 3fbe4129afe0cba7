const ERROR = new Error('failed');

let handleByDefault;
let watchFatalErrors;
let watchUnhandledErrors;

const throwUncaught = (isFatal) => ErrorUtils.getGlobalHandler()(ERROR, isFatal);

beforeEach(() => {
  handleByDefault = jest.fn();
  let errorHandler = handleByDefault;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => errorHandler,
    setGlobalHandler: (handler) => (errorHandler = handler),
  };
  jest.resetModules();
  ({ watchFatalErrors, watchUnhandledErrors } = jest.requireActual('./unhandled-errors.ts'));
});

test('passes a fatal error to the listener instead of crashing', () => {
  const onError = jest.fn();
  watchFatalErrors(onError);

  throwUncaught(true);

  expect([onError.mock.calls, handleByDefault.mock.calls]).toEqual([[[ERROR]], []]);
});

test('leaves a non-fatal error to the default handler', () => {
  const onError = jest.fn();
  watchFatalErrors(onError);

  throwUncaught(false);

  expect([onError.mock.calls, handleByDefault.mock.calls]).toEqual([[], [[ERROR, false]]]);
});

test('crashes again once the listener is removed', () => {
  watchFatalErrors(jest.fn())();

  throwUncaught(true);

  expect(handleByDefault).toHaveBeenCalledWith(ERROR, true);
});

test('passes the original error when monitoring starts after the listener', () => {
  const onError = jest.fn();
  watchFatalErrors(onError);
  watchUnhandledErrors(jest.fn(), '1.2.3');

  throwUncaught(true);

  expect(onError).toHaveBeenCalledWith(ERROR);
});
