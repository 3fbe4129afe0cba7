import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// A type alias, because React Navigation needs an implicit index signature.
export type RouteParams = {
  Catalog: undefined;
  /** Without `mapId` it lists every project. */
  Projects: { mapId?: string };
  NewProject: { mapId: string | null };
  EditProject: { projectId: string };
  Map: { projectId: string };
  Export: { projectId: string };
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RouteParams {}
  }
}
