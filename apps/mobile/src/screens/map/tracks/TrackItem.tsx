import CircleStop from 'lucide-react-native/icons/circle-stop';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { ToolbarItem } from '../../../map/controls/Toolbar.tsx';
import { useMapStore } from '../../../map/map-context.ts';
import { RecordingMenu } from '../../../recording/RecordingMenu.tsx';
import { useRecorder } from '../../../recording/use-recorder.ts';
import { useActiveTrack } from '../../../recording/use-tracks.ts';
import { useSheets } from '../../../state/app-context.ts';
import { useOpenProject } from '../project-context.ts';

export function TrackItem(): ReactNode {
  const { projectId } = useOpenProject();
  const mapStore = useMapStore();
  const { showSheet } = useSheets();
  const { startRecording, stopRecording } = useRecorder();
  const track = useActiveTrack();
  if (track === undefined) {
    const followUser = (): void => mapStore.setState({ isFollowing: true });
    return (
      <ToolbarItem
        icon={Route}
        label="Track"
        onPress={() => startRecording(projectId, followUser)}
      />
    );
  }
  return (
    <ToolbarItem
      icon={CircleStop}
      label="Stop"
      variant="danger"
      // Another project's track is not on this map, so the menu first says which one would stop.
      onPress={
        track.projectId === projectId
          ? stopRecording
          : () => showSheet(<RecordingMenu track={track} />)
      }
    />
  );
}
