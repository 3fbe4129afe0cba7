import { useServices } from '../services/context.ts';
import type { LocationAccess } from '../services/location.ts';
import { useAppContext, useSheets, useToasts } from '../state/app-context.ts';
import type { Message } from '../text/errors.ts';
import { MessageSheet } from '../ui/MessageSheet.tsx';

const DENIED_MESSAGE: Message = {
  title: 'Location access is off.',
  detail: 'Allow it in Settings to collect points, record tracks and navigate.',
};

const ACCESS_MESSAGES: Record<Exclude<LocationAccess, 'granted'>, Message> = {
  undetermined: DENIED_MESSAGE,
  denied: DENIED_MESSAGE,
  approximate: {
    title: 'Precise location is off.',
    detail:
      'An approximate one can be kilometres away. Turn on precise location for Offline Mapper in Settings.',
  },
  switchedOff: {
    title: 'Location is switched off.',
    detail: 'Turn it on in your device’s Settings. GPS works without a connection.',
  },
};

/** Returns a function that resolves to true with precise location, or shows "Location needed". */
export function useLocationAccess(): () => Promise<boolean> {
  const { location } = useServices();
  const { locationStore } = useAppContext();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  return async () => {
    const access = await locationStore.getState().requestAccess();
    if (access === 'granted') return true;
    showSheet(
      <MessageSheet
        title="Location needed"
        tone="warning"
        message={ACCESS_MESSAGES[access]}
        action={{
          label: 'Open Settings',
          onPress: () => void location.openSettings(access).catch(showError),
        }}
      />,
    );
    return false;
  };
}
