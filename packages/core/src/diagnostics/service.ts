import type { DiagnosticEvent } from '../model/diagnostic-event.ts';

export interface AgentOptions {
  installId: string;
  /** Receives the uncaught errors and unhandled rejections that do not end the process. */
  onUnhandledError(error: unknown): void;
  /** Called when the device may have come online. */
  onNetworkChange(): void;
}

/** The monitoring agent. Any member may throw. */
export interface DiagnosticsService {
  /** False in a build without a token. */
  readonly isConfigured: boolean;
  /** Starts the agent, which then reports crashes by itself. Call it at most once in a process. */
  startAgent(options: AgentOptions): Promise<void>;
  stopAgent(): void;
  /** Hands `event` to the running agent, which uploads it with its next batch. */
  sendEvent(event: DiagnosticEvent): Promise<void>;
  isOnline(): Promise<boolean>;
  /** Returns the time since the app's process started. */
  getUptimeMs(): number;
}
