/** A `DiagnosticsService` that records its calls, and the controls of its network. */
export function createFakeDiagnosticsService(overrides = {}) {
  let isOnline = true;
  let agentOptions = null;
  const sentEvents = [];
  return {
    isConfigured: true,
    startAgent: jest.fn(async (options) => void (agentOptions = options)),
    stopAgent: jest.fn(),
    sendEvent: jest.fn(async (event) => void sentEvents.push(event)),
    isOnline: async () => isOnline,
    getUptimeMs: () => 1200,
    sentEvents,
    setOnline(value) {
      isOnline = value;
      agentOptions?.onNetworkChange();
    },
    emitUnhandledError: (error) => agentOptions.onUnhandledError(error),
    ...overrides,
  };
}
