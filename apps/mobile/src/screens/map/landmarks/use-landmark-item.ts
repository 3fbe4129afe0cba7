import { LANDMARK_TABLE, setLandmarkPinned } from '@offline-mapper/core/storage/landmarks.ts';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { useHasRow } from 'tinybase/ui-react';
import { useStorage, useToasts } from '../../../state/app-context.ts';
import type { MenuItem } from '../../../ui/MenuSheet.tsx';

/** Returns the menu item that pins the feature as a landmark, or unpins it. */
export function useLandmarkItem(featureId: string): MenuItem {
  const storage = useStorage();
  const { showError } = useToasts();
  const isPinned = useHasRow(LANDMARK_TABLE, featureId, storage.store);
  const onPress = (): void =>
    void setLandmarkPinned(storage, featureId, !isPinned).catch(showError);
  if (isPinned) return { icon: FlagOff, label: 'Unpin landmark', onPress };
  return {
    icon: Flag,
    label: 'Pin as landmark',
    detail: 'Keeps its direction and distance in view',
    onPress,
  };
}
