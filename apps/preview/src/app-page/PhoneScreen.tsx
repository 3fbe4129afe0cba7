import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useDeviceState } from '../device/device-store.ts';
import { SystemDialogs } from '../dialogs/SystemDialogs.tsx';
import './phone-screen.css';
import { SimulatedPrimitives } from './SimulatedPrimitives.tsx';

const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };

function getInsets(width: number, height: number): EdgeInsets {
  const shortSide = Math.min(width, height);
  if (shortSide < 360) return SMALL_PHONE_INSETS;
  if (shortSide >= 600) return TABLET_INSETS;
  return height >= width ? PORTRAIT_INSETS : LANDSCAPE_INSETS;
}

/** Gives the app a phone's safe area, and draws what the operating system draws above it. */
export function PhoneScreen({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const isForeground = useDeviceState((state) => state.isForeground);
  const NetworkIcon = useDeviceState((state) => state.isOnline) ? Wifi : Plane;
  const insets = getInsets(width, height);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <SimulatedPrimitives>{children}</SimulatedPrimitives>
        {!isForeground && (
          <div className="simulator screen-notice">
            <strong>Offline Mapper is in the background</strong>
          </div>
        )}
        <div className="simulator system-bars" aria-hidden>
          {insets.top > 0 && (
            <div className="status-bar" style={{ height: insets.top }}>
              <time />
              <NetworkIcon size={17} color="currentColor" />
              <BatteryFull size={22} color="currentColor" />
            </div>
          )}
          {insets.bottom > 0 && <div className="home-indicator" />}
        </div>
        <SystemDialogs />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
