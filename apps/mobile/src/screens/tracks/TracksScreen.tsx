import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/use-entities.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useRecorder } from '../../recording/use-recorder.ts';
import { useActiveTrack, useTracks } from '../../recording/use-tracks.ts';
import { useMapModeActions } from '../../state/app-context.ts';
import { Button } from '../../ui/Button.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Page } from '../../ui/Page.tsx';
import { TrackCard } from './TrackCard.tsx';

export function TracksScreen({ navigation, route }: ScreenProps<'Tracks'>): ReactNode {
  const { projectId } = route.params;
  const project = useEntity('projects', projectId);
  const map = useEntity('maps', project?.mapId ?? null);
  const tracks = useTracks(projectId);
  const isRecording = useActiveTrack() !== undefined;
  const { startRecording } = useRecorder();
  const { setMode } = useMapModeActions();

  function openTrack(trackId: string): void {
    setMode({ name: 'track', trackId });
    navigation.popTo('Map', { projectId });
  }

  return (
    <Page
      kind="section"
      title="Tracks"
      subtitle={project?.name}
      footer={
        !isRecording && (
          <Button
            label="Record a track"
            icon={Route}
            variant="primary"
            onPress={() => startRecording(projectId)}
          />
        )
      }
    >
      {tracks.length === 0 ? (
        <EmptyState
          icon={Route}
          title="No tracks yet."
          message="Record where you walk or drive, with the phone in your pocket. A track around a field can become its polygon."
        />
      ) : (
        <CardList
          items={tracks}
          renderItem={(track) => (
            <TrackCard track={track} map={map} onPress={() => openTrack(track.id)} />
          )}
        />
      )}
    </Page>
  );
}
