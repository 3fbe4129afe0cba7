import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CatalogScreen } from '../screens/catalog/CatalogScreen.tsx';
import { ExportScreen } from '../screens/export/ExportScreen.tsx';
import { MapScreen } from '../screens/map/MapScreen.tsx';
import { EditProjectScreen } from '../screens/projects/EditProjectScreen.tsx';
import { NewProjectScreen } from '../screens/projects/NewProjectScreen.tsx';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen.tsx';
import { SheetHost } from '../ui/SheetHost.tsx';
import { useColors, useIsDark } from '../ui/theme.ts';
import type { RouteParams } from './routes.ts';

const Stack = createNativeStackNavigator<RouteParams>();

// A form slides up like a modal but stays in the stack: a native modal would cover the sheets.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

// On the map a swipe pans. It must never go back.
const MAP_OPTIONS = { gestureEnabled: false } as const;

export function Navigator(): ReactNode {
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Catalog" component={CatalogScreen} />
          <Stack.Screen name="Projects" component={ProjectsScreen} />
          <Stack.Screen name="NewProject" component={NewProjectScreen} options={FORM_OPTIONS} />
          <Stack.Screen name="EditProject" component={EditProjectScreen} options={FORM_OPTIONS} />
          <Stack.Screen name="Map" component={MapScreen} options={MAP_OPTIONS} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
