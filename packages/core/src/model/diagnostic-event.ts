import type { Failure } from './errors.ts';

/** A position in the app's bundle, which the build's source map turns into a file and function. */
export interface BundleFrame {
  line: number;
  column: number;
}

/** All that is reported of an error. Each text is one of a fixed set; none comes from the error. */
export interface ErrorSummary {
  errorClass: string;
  causeClass: string | null;
  failureCode: Failure['code'] | null;
  frames: BundleFrame[];
}

export type DiagnosticEventContent =
  | { kind: 'error'; error: ErrorSummary }
  | { kind: 'launch'; durationMs: number }
  | { kind: 'export'; format: string; featureCount: number };

/** An event can wait for weeks, and across an update, so it has its own time and version. */
export type DiagnosticEvent = DiagnosticEventContent & { occurredAtMs: number; appVersion: string };
