import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useLocationAccess } from '../../location/use-location-access.tsx';
import { useToasts } from '../../state/app-context.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { useMapState, useMapStore } from '../map-context.ts';

export function FollowButton(): ReactNode {
  const mapStore = useMapStore();
  const ensureAccess = useLocationAccess();
  const { showError } = useToasts();
  const isFollowing = useMapState((state) => state.isFollowing);

  async function toggleFollowing(): Promise<void> {
    mapStore.setState({ isFollowing: !isFollowing && (await ensureAccess()) });
  }

  return (
    <IconButton
      variant="floating"
      icon={isFollowing ? LocateFixed : Locate}
      color={isFollowing ? 'location' : 'text'}
      label={isFollowing ? 'Stop following my position' : 'Follow my position'}
      onPress={() => void toggleFollowing().catch(showError)}
    />
  );
}
