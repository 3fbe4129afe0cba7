import { createReporter, type Diagnostics } from '@offline-mapper/core/diagnostics/reporter.ts';
import type { Storage } from '@offline-mapper/core/storage/context.ts';
import type { Services } from '../services/services.ts';

export type { Diagnostics };

const diagnosticsByStorage = new WeakMap<Storage, Diagnostics>();

/**
 * Starts monitoring, which follows the `diagnosticsEnabled` setting. Android can re-create the UI
 * in a running process, whose agent must not start again, so a later call returns the same object.
 */
export function createDiagnostics(
  services: Pick<Services, 'appVersion' | 'diagnostics'>,
  storage: Storage,
): Diagnostics {
  const diagnostics =
    diagnosticsByStorage.get(storage) ??
    createReporter(storage, services.diagnostics, services.appVersion);
  diagnosticsByStorage.set(storage, diagnostics);
  return diagnostics;
}
