import type { Track } from '@offline-mapper/core/model/track.ts';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useEntity } from '../hooks/use-entities.ts';
import { MenuSheet } from '../ui/MenuSheet.tsx';
import { useRecorder } from './use-recorder.ts';

export function RecordingMenu({ track }: { track: Track }): ReactNode {
  const { pauseRecording, resumeRecording, stopRecording } = useRecorder();
  const project = useEntity('projects', track.projectId);
  return (
    <MenuSheet
      title={track.name}
      subtitle={project && `In ${project.name}`}
      items={[
        track.status === 'paused'
          ? { icon: Play, label: 'Resume', onPress: resumeRecording }
          : { icon: Pause, label: 'Pause', onPress: pauseRecording },
        { icon: CircleStop, label: 'Stop and save', onPress: stopRecording },
      ]}
    />
  );
}
