import type { DiagnosticsService } from '@offline-mapper/core/diagnostics/service.ts';
import type { DiagnosticEvent } from '@offline-mapper/core/model/diagnostic-event.ts';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import NewRelic from 'newrelic-react-native-agent';
import { Platform } from 'react-native';
import {
  createReportableError,
  preserveGlobalHandlers,
  watchUnhandledErrors,
} from './unhandled-errors.ts';

const AGENT_CONFIGURATION = {
  analyticsEventEnabled: true,
  crashReportingEnabled: true,
  backgroundReportingEnabled: false,
  distributedTracingEnabled: false,
  httpResponseBodyCaptureEnabled: false,
  interactionTracingEnabled: false,
  loggingEnabled: false,
  nativeCrashReportingEnabled: false,
  networkErrorRequestEnabled: false,
  networkRequestEnabled: false,
  // The app has its own queue, which works on iOS too and which opting out can clear.
  offlineStorageEnabled: false,
  webViewInstrumentation: false,
};

function getToken(): string | undefined {
  // Expo replaces these expressions with their values when it bundles the app.
  return Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_NEW_RELIC_IOS_TOKEN
    : process.env.EXPO_PUBLIC_NEW_RELIC_ANDROID_TOKEN;
}

function recordCustomEvent(
  eventType: string,
  { occurredAtMs, appVersion }: DiagnosticEvent,
  attributes: Record<string, string | number>,
): void {
  // `appVersion` is one of the agent's reserved attribute names.
  const allAttributes = { ...attributes, occurredAtMs, occurredInVersion: appVersion };
  NewRelic.recordCustomEvent(eventType, eventType, new Map(Object.entries(allAttributes)));
}

async function sendEvent(event: DiagnosticEvent): Promise<void> {
  switch (event.kind) {
    case 'error':
      return NewRelic.recordError(createReportableError(event.error, event.appVersion));
    case 'launch':
      return recordCustomEvent('app_launch', event, { durationMs: event.durationMs });
    case 'export':
      return recordCustomEvent('export_done', event, {
        format: event.format,
        featureCount: event.featureCount,
      });
  }
}

export function createDiagnosticsService(appVersion: string): DiagnosticsService {
  const token = getToken();
  const createdAtMs = performance.now();

  return {
    isConfigured: Boolean(token),

    async startAgent({ installId, onUnhandledError, onNetworkChange }) {
      if (!token) throw new Error(`the build has no New Relic token for ${Platform.OS}`);
      watchUnhandledErrors(onUnhandledError, appVersion);
      preserveGlobalHandlers(() => NewRelic.startAgent(token, AGENT_CONFIGURATION));
      NewRelic.setJSAppVersion(appVersion);
      NewRelic.setAttribute('installId', installId);
      addNetworkStateListener(onNetworkChange);
    },

    stopAgent: () => NewRelic.shutdown(),

    sendEvent,

    isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,

    getUptimeMs() {
      const { rnStartupTiming } = performance as {
        rnStartupTiming?: { startTime?: number | null };
      };
      return performance.now() - (rnStartupTiming?.startTime ?? createdAtMs);
    },
  };
}
