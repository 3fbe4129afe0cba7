import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useDeviceState } from '../device/device-store.ts';
import { SystemDialogs } from '../dialogs/SystemDialogs.tsx';
import './phone-screen.css';

const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };

/** Gives the app a phone's safe area, and draws what the operating system draws above it. */
export function PhoneScreen({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const isForeground = useDeviceState((state) => state.isForeground);
  const NetworkIcon = useDeviceState((state) => state.isOnline) ? Wifi : Plane;
  const isPortrait = height >= width;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={isPortrait ? PORTRAIT_INSETS : LANDSCAPE_INSETS}>
        {children}
        {!isForeground && (
          <div className="simulator screen-notice">
            <strong>Offline Mapper is in the background</strong>
          </div>
        )}
        <div className="simulator system-bars" aria-hidden>
          {isPortrait && (
            <div className="status-bar">
              <time />
              <NetworkIcon size={17} color="currentColor" />
              <BatteryFull size={22} color="currentColor" />
            </div>
          )}
          <div className="home-indicator" />
        </div>
        <SystemDialogs />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
