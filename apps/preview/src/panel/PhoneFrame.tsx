import type { ReactElement, Ref } from 'react';
import { useWindowDimensions } from 'react-native';

const SHORT_SIDE_PX = 390;
const LONG_SIDE_PX = 844;
const BEZEL_PX = 10;
const PAGE_MARGIN_PX = 16;
/** The widest share of the window that the phone takes from the panel. */
const MAX_WIDTH_FRACTION = 0.6;

interface PhoneFrameProps {
  iframeRef: Ref<HTMLIFrameElement>;
  isLandscape: boolean;
}

/** Shows the app's page at a phone's size, scaled down where the window is too small for it. */
export function PhoneFrame({ iframeRef, isLandscape }: PhoneFrameProps): ReactElement {
  const windowSize = useWindowDimensions();
  const width = (isLandscape ? LONG_SIDE_PX : SHORT_SIDE_PX) + 2 * BEZEL_PX;
  const height = (isLandscape ? SHORT_SIDE_PX : LONG_SIDE_PX) + 2 * BEZEL_PX;
  const scale = Math.min(
    1,
    (windowSize.height - 2 * PAGE_MARGIN_PX) / height,
    (windowSize.width * MAX_WIDTH_FRACTION) / width,
  );

  return (
    <main style={{ width: width * scale, height: height * scale }}>
      <div className="phone" style={{ width, height, padding: BEZEL_PX, scale }}>
        <iframe ref={iframeRef} title="Offline Mapper" src="/?app" allow="autoplay; fullscreen" />
      </div>
    </main>
  );
}
