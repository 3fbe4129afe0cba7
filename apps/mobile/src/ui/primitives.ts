import {
  createContext,
  use,
  type ComponentRef,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import {
  AccessibilityInfo,
  Pressable,
  Text,
  TextInput,
  useWindowDimensions,
  type PressableProps,
  type TextInputProps,
  type TextProps,
} from 'react-native';

/** Text follows the system's text size up to this factor. */
export const MAX_FONT_SCALE = 2;

const MAX_ICON_SCALE = 1.4;

/** The parts of React Native that serve accessibility: scaled text, touch areas and timeouts. */
export interface Primitives {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<ComponentRef<typeof TextInput>> }>;
  Pressable: ComponentType<Omit<PressableProps, 'children'> & { children?: ReactNode }>;
  /** Extends `timeoutMs` to Android's "Time to take action" setting. */
  getRecommendedTimeoutMs: (timeoutMs: number) => Promise<number>;
  /** Overrides the window's `fontScale`. */
  fontScale?: number;
}

export const PrimitivesContext = createContext<Primitives>({
  Text,
  TextInput,
  Pressable,
  getRecommendedTimeoutMs: (timeoutMs) => AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs),
});

export function usePrimitives(): Primitives {
  return use(PrimitivesContext);
}

/** Returns the factor by which the system's text size enlarges text, at most `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  const window = useWindowDimensions();
  return Math.min(usePrimitives().fontScale ?? window.fontScale, MAX_FONT_SCALE);
}

/** Returns the size of an icon beside text. It grows less than the text, which needs the room. */
export function useScaledIconSize(size: number): number {
  return Math.round(size * Math.min(useFontScale(), MAX_ICON_SCALE));
}

/** True when text is so large that parts which share a row must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= 1.5;
}
