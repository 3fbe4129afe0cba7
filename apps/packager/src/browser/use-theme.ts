import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@offline-mapper/mobile/ui/tokens.ts';
import { useLayoutEffect, useSyncExternalStore } from 'react';

const darkScheme = matchMedia('(prefers-color-scheme: dark)');

function subscribeToScheme(onChange: () => void): () => void {
  darkScheme.addEventListener('change', onChange);
  return () => darkScheme.removeEventListener('change', onChange);
}

/** Returns the app's colours for the system's scheme, and sets each as a CSS variable. */
export function useTheme(): Colors {
  const isDark = useSyncExternalStore(subscribeToScheme, () => darkScheme.matches);
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  useLayoutEffect(() => {
    for (const [name, value] of Object.entries(colors)) {
      document.documentElement.style.setProperty(`--${name}`, value);
    }
  }, [colors]);
  return colors;
}
