import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CaptureRecovery } from '../attachments/CaptureRecovery.tsx';
import { RecordingController } from '../recording/RecordingController.tsx';
import { AttachmentViewerScreen } from '../screens/attachment-viewer/AttachmentViewerScreen.tsx';
import { CatalogScreen } from '../screens/catalog/CatalogScreen.tsx';
import { ExportScreen } from '../screens/export/ExportScreen.tsx';
import { FeatureFormScreen } from '../screens/feature-form/FeatureFormScreen.tsx';
import { FeaturesScreen } from '../screens/features/FeaturesScreen.tsx';
import { FieldScreen } from '../screens/field/FieldScreen.tsx';
import { ImportScreen } from '../screens/import/ImportScreen.tsx';
import { IncomingFiles } from '../screens/import/IncomingFiles.tsx';
import { LayerSummaryScreen } from '../screens/layer-summary/LayerSummaryScreen.tsx';
import { LayerScreen } from '../screens/layer/LayerScreen.tsx';
import { NewLayerScreen } from '../screens/layer/NewLayerScreen.tsx';
import { MapScreen } from '../screens/map/MapScreen.tsx';
import { MergeChangesScreen } from '../screens/merge/MergeChangesScreen.tsx';
import { MergeMapScreen } from '../screens/merge/MergeMapScreen.tsx';
import { EditProjectScreen } from '../screens/projects/EditProjectScreen.tsx';
import { NewProjectScreen } from '../screens/projects/NewProjectScreen.tsx';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen.tsx';
import { RecentlyDeletedScreen } from '../screens/recently-deleted/RecentlyDeletedScreen.tsx';
import { CrashGuard } from '../screens/recovery/CrashGuard.tsx';
import { AboutScreen } from '../screens/settings/AboutScreen.tsx';
import { LicensesScreen } from '../screens/settings/LicensesScreen.tsx';
import { SettingsScreen } from '../screens/settings/SettingsScreen.tsx';
import { TracksScreen } from '../screens/tracks/TracksScreen.tsx';
import { useToasts } from '../state/app-context.ts';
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
  const { hideSettledToast } = useToasts();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onStateChange={hideSettledToast}
    >
      <CrashGuard>
        <SheetHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Catalog" component={CatalogScreen} />
            <Stack.Screen name="Projects" component={ProjectsScreen} />
            <Stack.Screen name="NewProject" component={NewProjectScreen} options={FORM_OPTIONS} />
            <Stack.Screen name="EditProject" component={EditProjectScreen} options={FORM_OPTIONS} />
            <Stack.Screen name="Map" component={MapScreen} options={MAP_OPTIONS} />
            <Stack.Screen name="FeatureForm" component={FeatureFormScreen} options={FORM_OPTIONS} />
            <Stack.Screen
              name="AttachmentViewer"
              component={AttachmentViewerScreen}
              options={FORM_OPTIONS}
            />
            <Stack.Screen name="NewLayer" component={NewLayerScreen} options={FORM_OPTIONS} />
            <Stack.Screen name="Layer" component={LayerScreen} />
            <Stack.Screen name="Field" component={FieldScreen} options={FORM_OPTIONS} />
            <Stack.Screen name="Tracks" component={TracksScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="Features" component={FeaturesScreen} />
            <Stack.Screen name="LayerSummary" component={LayerSummaryScreen} />
            <Stack.Screen name="Import" component={ImportScreen} options={FORM_OPTIONS} />
            <Stack.Screen name="MergeChanges" component={MergeChangesScreen} />
            <Stack.Screen name="MergeMap" component={MergeMapScreen} options={MAP_OPTIONS} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
          </Stack.Navigator>
        </SheetHost>
      </CrashGuard>
      <RecordingController />
      <CaptureRecovery />
      <IncomingFiles />
    </NavigationContainer>
  );
}
