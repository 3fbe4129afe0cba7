import type { Track } from '@offline-mapper/core/model/track.ts';
import {
  renameTrack,
  setTrackDeleted,
  setTrackVisible,
} from '@offline-mapper/core/storage/tracks.ts';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useUndoableDeletion } from '../../hooks/use-undoable-deletion.ts';
import { useLocationAccess } from '../../location/use-location-access.tsx';
import { useMapModeActions, useSheets, useStorage, useToasts } from '../../state/app-context.ts';
import type { MenuItem } from '../../ui/MenuSheet.tsx';
import { NameSheet } from '../../ui/NameSheet.tsx';

type TrackAction = 'navigate' | 'rename' | 'export' | 'toggleVisibility' | 'delete';

/** Returns what can be done with a track, in menu order. */
export function useTrackActions(track: Track): Record<TrackAction, MenuItem> {
  const storage = useStorage();
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const { setMode } = useMapModeActions();
  const ensureAccess = useLocationAccess();
  const deleteWithUndo = useUndoableDeletion();
  const { id: trackId, projectId, name, startPosition, isVisible } = track;
  const isActive = track.status !== 'saved';

  async function navigateToStart(): Promise<void> {
    if (startPosition === null || !(await ensureAccess())) return;
    setMode({
      name: 'navigate',
      destination: { kind: 'position', position: startPosition, name: 'the track’s start' },
    });
    navigation.navigate('Map', { projectId }, { pop: true });
  }

  function deleteTrack(): Promise<void> {
    return deleteWithUndo('Track deleted', (isDeleted) =>
      setTrackDeleted(storage, trackId, isDeleted),
    );
  }

  return {
    navigate: {
      icon: Navigation,
      label: 'Navigate to start',
      isDisabled: startPosition === null,
      onPress: () => void navigateToStart().catch(showError),
    },
    rename: {
      icon: Pencil,
      label: 'Rename',
      onPress: () =>
        showSheet(
          <NameSheet
            title="Rename track"
            initialName={name}
            onSave={(newName) => renameTrack(storage, trackId, newName)}
          />,
        ),
    },
    export: {
      icon: Share,
      label: 'Export',
      onPress: () => navigation.navigate('Export', { projectId, trackId }),
    },
    toggleVisibility: {
      icon: isVisible ? EyeOff : Eye,
      label: isVisible ? 'Hide from map' : 'Show on map',
      onPress: () => void setTrackVisible(storage, trackId, !isVisible).catch(showError),
    },
    delete: {
      icon: Trash,
      label: 'Delete',
      detail: isActive ? 'Stop the track first' : undefined,
      isDestructive: true,
      isDisabled: isActive,
      onPress: () => void deleteTrack().catch(showError),
    },
  };
}
