import type { FeatureQuery } from '@offline-mapper/core/analysis/feature-query.ts';
import type { ExternalFile } from '@offline-mapper/core/io/file-system.ts';
import type { AttachmentContent } from '@offline-mapper/core/model/attachment.ts';
import type {
  ChangeType,
  MergeChange,
  MergeConflict,
  MergeReview,
} from '@offline-mapper/core/model/merge.ts';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// A type alias, because React Navigation needs an implicit index signature.
export type RouteParams = {
  Catalog: undefined;
  /** Without `mapId` it lists every project. */
  Projects: { mapId?: string };
  NewProject: { mapId: string | null };
  EditProject: { projectId: string };
  Map: { projectId: string };
  /** The form step of the Feature Editor, on the open draft. Always directly above the map. */
  FeatureForm: undefined;
  AttachmentViewer: { attachments: AttachmentContent[]; initialIndex: number };
  NewLayer: { projectId: string };
  Layer: { layerId: string };
  /** Without `fieldId` it adds a field. */
  Field: { layerId: string; fieldId?: string };
  /** Without `query` it resumes the suspended one, or starts on the active layer. */
  Features: { projectId: string; query?: FeatureQuery };
  LayerSummary: { layerId: string };
  /** Without `projectId` the user chooses a project, or starts one on `mapId`. */
  Import: { file: ExternalFile; projectId?: string; mapId?: string };
  /** Above the Import screen, which owns the staged merge. */
  MergeChanges: { review: MergeReview; type: ChangeType };
  /** Shows one change, both sides of one geometry conflict, or without either the whole merge. */
  MergeMap: { review: MergeReview; change?: MergeChange; conflict?: MergeConflict };
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
  Tracks: { projectId: string };
  /** Without `projectId` it lists deleted projects. */
  RecentlyDeleted: { projectId?: string };
  /** With `trackId` only that track is selected at first. With `features` nothing else can be. */
  Export: {
    projectId: string;
    trackId?: string;
    features?: { layerId: string; featureIds: string[] };
  };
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
