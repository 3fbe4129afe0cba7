import type { Settings } from '@offline-mapper/core/model/settings.ts';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { IsDarkContext } from './theme.ts';
import { DARK_COLORS, LIGHT_COLORS } from './tokens.ts';

interface ThemeProviderProps {
  theme: Settings['theme'];
  children: ReactNode;
}

/** Fills the screen with the theme's background, and gives `children` its colours. */
export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const { background } = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <IsDarkContext value={isDark}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: background }}>{children}</View>
    </IsDarkContext>
  );
}
