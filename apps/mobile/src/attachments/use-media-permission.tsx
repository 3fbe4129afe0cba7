import { useEffect, useState } from 'react';
import { useServices } from '../services/context.ts';
import { useSheets, useToasts } from '../state/app-context.ts';
import { MessageSheet } from '../ui/MessageSheet.tsx';

const DENIED_TEXTS = {
  camera: {
    title: 'Camera needed',
    message: {
      title: 'Camera access is off.',
      detail: 'Allow it in Settings to take photos and videos, or choose them from your library.',
    },
  },
  microphone: {
    title: 'Microphone needed',
    message: {
      title: 'Microphone access is off.',
      detail: 'Allow it in Settings to record voice comments and the sound of videos.',
    },
  },
};

export interface MediaPermission {
  isDenied: boolean;
  /** Resolves to true once granted, or explains the refusal with a link to the settings. */
  ensureAccess: () => Promise<boolean>;
}

export function useMediaPermission(subject: keyof typeof DENIED_TEXTS): MediaPermission {
  const { camera, audio, device } = useServices();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const [isDenied, setIsDenied] = useState(false);
  const permission = subject === 'camera' ? camera.permission : audio.microphonePermission;

  useEffect(() => {
    function refreshStatus(): void {
      permission.getStatus().then((status) => setIsDenied(status === 'denied'), showError);
    }
    refreshStatus();
    // The user may have changed it in the system settings.
    return device.watchForeground((isForeground) => {
      if (isForeground) refreshStatus();
    });
  }, [permission, device, showError]);

  async function ensureAccess(): Promise<boolean> {
    const isGranted = (await permission.request()) === 'granted';
    setIsDenied(!isGranted);
    if (isGranted) return true;
    showSheet(
      <MessageSheet
        {...DENIED_TEXTS[subject]}
        tone="warning"
        action={{
          label: 'Open Settings',
          onPress: () => void device.openAppSettings().catch(showError),
        }}
      />,
    );
    return false;
  }

  return { isDenied, ensureAccess };
}
