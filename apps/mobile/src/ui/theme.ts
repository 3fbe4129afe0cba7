import { createContext, use } from 'react';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens.ts';

export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each scheme once, and returns a hook that picks the current one. */
export function createStylesHook<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(LIGHT_COLORS);
  const darkStyles = createStyles(DARK_COLORS);
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
