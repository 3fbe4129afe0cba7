import { setProjectTracksVisible } from '@offline-mapper/core/storage/track-visibility.ts';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useEntities } from '../../../hooks/use-entities.ts';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useStorage, useToasts } from '../../../state/app-context.ts';
import { formatCount, formatNumber } from '../../../text/numbers.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { ColorTile } from '../../../ui/LayerTile.tsx';
import { MAP_COLORS } from '../../../ui/tokens.ts';
import { FixedRow } from './FixedRow.tsx';

/** Shows or hides all of the project's tracks. Renders nothing when it has none. */
export function TracksRow({ projectId }: { projectId: string }): ReactNode {
  const storage = useStorage();
  const formatter = useFormatter();
  const { showError } = useToasts();
  const tracks = useEntities('tracks').filter((track) => track.projectId === projectId);
  if (tracks.length === 0) return null;

  const distanceM = tracks.reduce((totalM, track) => totalM + track.distanceM, 0);
  const visibleCount = tracks.filter((track) => track.isVisible).length;
  const parts = [
    formatCount(tracks.length, 'track'),
    joinQuantity(formatter.formatDistance(distanceM)),
  ];
  if (visibleCount > 0 && visibleCount < tracks.length) {
    parts.push(`${formatNumber(visibleCount)} shown`);
  }
  return (
    <FixedRow
      title="Tracks"
      subtitle={parts.join(' · ')}
      tile={<ColorTile icon={Route} color={MAP_COLORS.track} />}
      isVisible={visibleCount > 0}
      onChange={(isVisible) =>
        void setProjectTracksVisible(storage, projectId, isVisible).catch(showError)
      }
    />
  );
}
