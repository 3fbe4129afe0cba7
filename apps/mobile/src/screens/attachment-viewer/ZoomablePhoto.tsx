import type { Size } from '@offline-mapper/core/geo/types.ts';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback, useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type ImageStyle,
  type LayoutChangeEvent,
} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDisplayUri } from '../../attachments/use-display-uri.ts';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useIsSlow } from '../../hooks/use-is-slow.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { SPACE } from '../../ui/tokens.ts';
import { clampTransform, FITTED_TRANSFORM, zoomTransform } from './photo-transform.ts';

const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE_PX = 64;

function readImageSize(uri: string): Promise<Size> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
}

/**
 * Both platforms decode a local photo at the size of its view, which blurs when zoomed. So the view
 * is laid out larger than `frame`, and scaled down to it.
 */
function getOversizedStyle({ width, height }: Size): ImageStyle {
  return {
    position: 'absolute',
    left: (width * (1 - DOUBLE_TAP_SCALE)) / 2,
    top: (height * (1 - DOUBLE_TAP_SCALE)) / 2,
    width: width * DOUBLE_TAP_SCALE,
    height: height * DOUBLE_TAP_SCALE,
    transform: [{ scale: 1 / DOUBLE_TAP_SCALE }],
  };
}

function UnreadablePhoto(): ReactNode {
  return (
    <View role="alert" style={styles.failure}>
      <Icon icon={ImageOff} color="onToolbarSecondary" size={40} />
      <Text variant="heading" color="onToolbar" isCentered>
        This photo can’t be shown.
      </Text>
      <Text color="onToolbarSecondary" isCentered>
        It may be damaged or in an unusual format. Share it to try another app.
      </Text>
    </View>
  );
}

interface ZoomablePhotoProps {
  /** Relative to the document directory. */
  filePath: string;
  label: string;
  /** Called with 1 or -1 after a sideways swipe on a photo that is not zoomed. */
  onSwipe: (step: number) => void;
}

/** A photo that fills its parent, with pinch, double-tap and drag. */
export function ZoomablePhoto({ filePath, label, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { value: uri, error: uriError } = useDisplayUri(filePath);
  const { value: photoSize, error: sizeError } = useAsyncValue(
    useCallback(async () => (uri === undefined ? undefined : readImageSize(uri)), [uri]),
  );
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const layout = { frame, aspectRatio: photoSize ? photoSize.width / photoSize.height : 1 };
  const transform = useSharedValue(FITTED_TRANSFORM);
  const canSwipe = useSharedValue(false);
  const colors = useColors();
  const [isLoading, setIsLoading] = useState(true);
  const isSlow = useIsSlow(isLoading);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      canSwipe.set(false);
      transform.set(zoomTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onActivate: () => canSwipe.set(transform.get().scale === 1),
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout));
    },
    onDeactivate: ({ translationX }) => {
      if (!canSwipe.get() || Math.abs(translationX) < SWIPE_DISTANCE_PX) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      const target =
        transform.get().scale > 1
          ? FITTED_TRANSFORM
          : zoomTransform(FITTED_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, layout);
      transform.set(withTiming(target));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    setFrame({ width, height });
    transform.set(FITTED_TRANSFORM);
  }

  if (uriError !== null || sizeError !== null) return <UnreadablePhoto />;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame} onLayout={handleLayout}>
        <Animated.View style={[styles.photo, photoStyle]}>
          {uri !== undefined && photoSize !== undefined && frame.width > 0 && (
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              resizeMode="contain"
              onLoadEnd={() => setIsLoading(false)}
              style={getOversizedStyle(frame)}
            />
          )}
        </Animated.View>
        {isSlow && (
          <ActivityIndicator
            aria-label="Loading the photo"
            size="large"
            color={colors.onToolbarSecondary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
});
