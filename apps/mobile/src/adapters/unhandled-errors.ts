import { summarizeError } from '@offline-mapper/core/diagnostics/error-summary.ts';
import type { ErrorSummary } from '@offline-mapper/core/model/diagnostic-event.ts';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../services/subscription.ts';

type ErrorListener = (error: unknown) => void;

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(id: number, reason: unknown): void;
    }): void;
  };
}

/** Returns an error with nothing but `summary` in it, and a stack in Hermes' format. */
export function createReportableError(
  { errorClass, causeClass, failureCode, frames }: ErrorSummary,
  appVersion: string,
): Error {
  const bundleName = Platform.OS === 'ios' ? 'main.jsbundle' : 'index.android.bundle';
  const error = new Error(
    `failure=${failureCode ?? 'none'} cause=${causeClass ?? 'none'} version=${appVersion}`,
  );
  error.name = errorClass;
  // The Android agent drops a frame's column, so the function's name repeats the position.
  const frameLines = frames.map(
    ({ line, column }) => `    at ${line}:${column} (address at ${bundleName}:${line}:${column})`,
  );
  error.stack = [`${error.name}: ${error.message}`, ...frameLines].join('\n');
  return error;
}

/**
 * Runs `action` and then undoes its changes to the console, the error handler and `Promise`. The
 * agent's start replaces them with versions that upload raw messages, and has no option against it.
 */
export function preserveGlobalHandlers(action: () => void): void {
  const consoleMethods = { ...console };
  const errorHandler = ErrorUtils.getGlobalHandler();
  const promiseDescriptor = { value: Promise, writable: true, configurable: true };
  try {
    action();
  } finally {
    Object.assign(console, consoleMethods);
    ErrorUtils.setGlobalHandler(errorHandler);
    Object.defineProperty(globalThis, 'Promise', promiseDescriptor);
  }
}

/** React Native has one global handler, so both watchers share `handleError` in any order. */
let handleByDefault: ReturnType<typeof ErrorUtils.getGlobalHandler>;
let monitor: { onError: ErrorListener; appVersion: string } | null = null;
let fatalErrorListener: ErrorListener | null = null;

function handleError(error: unknown, isFatal?: boolean): void {
  if (!isFatal) {
    monitor?.onError(error);
    handleByDefault(error, isFatal);
  } else if (fatalErrorListener !== null) {
    fatalErrorListener(error);
  } else {
    // React Native rethrows a fatal error natively, and the crash report quotes its message.
    const crashError = monitor
      ? createReportableError(summarizeError(error), monitor.appVersion)
      : error;
    handleByDefault(crashError, isFatal);
  }
}

function installErrorHandler(): void {
  if (ErrorUtils.getGlobalHandler() === handleError) return;
  handleByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(handleError);
}

export function watchFatalErrors(onError: ErrorListener): Unsubscribe {
  installErrorHandler();
  fatalErrorListener = onError;
  return () => {
    if (fatalErrorListener === onError) fatalErrorListener = null;
  };
}

/** Passes non-fatal errors to `onError`, and removes users' data from those that crash the app. */
export function watchUnhandledErrors(onError: ErrorListener, appVersion: string): void {
  installErrorHandler();
  monitor = { onError, appVersion };
  (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => onError(reason),
  });
}
