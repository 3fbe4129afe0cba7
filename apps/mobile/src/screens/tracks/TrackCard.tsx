import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import type { Track } from '@offline-mapper/core/model/track.ts';
import { getChunkVersion, loadTrackOutline } from '@offline-mapper/core/storage/track-viewport.ts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncValue } from '../../hooks/use-async-value.ts';
import { useFormatter } from '../../hooks/use-formatter.ts';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import type { ThumbnailShape } from '../../map/thumbnail/ShapeOverlay.tsx';
import { formatTrackSize, formatTrackStart } from '../../recording/track-text.ts';
import { useSheets, useStorage } from '../../state/app-context.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { MenuSheet } from '../../ui/MenuSheet.tsx';
import { useIsLargeText } from '../../ui/primitives.ts';
import { Text } from '../../ui/Text.tsx';
import { MAP_COLORS, RADIUS, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useTrackActions } from './use-track-actions.tsx';

const THUMBNAIL_SIZE = 80;

function TrackThumbnail({
  trackId,
  map,
}: {
  trackId: string;
  map: BaseMap | undefined;
}): ReactNode {
  const storage = useStorage();
  const { value: shapes } = useAsyncValue(
    useCallback(async (): Promise<ThumbnailShape[]> => {
      const coordinates = await loadTrackOutline(storage, trackId, THUMBNAIL_SIZE);
      if (coordinates.length === 0) return [];
      return [{ geometry: { type: 'MultiLineString', coordinates }, color: MAP_COLORS.track }];
    }, [storage, trackId]),
  );
  return <MapThumbnail map={map} shapes={shapes ?? null} style={styles.thumbnail} />;
}

function TrackBadges({ track: { status, isVisible } }: { track: Track }): ReactNode {
  if (status === 'saved' && isVisible) return null;
  return (
    <View style={styles.badges}>
      {status === 'recording' && <Badge tone="danger" label="Recording" />}
      {status === 'paused' && <Badge tone="warning" label="Paused" />}
      {!isVisible && <Badge icon={EyeOff} label="Hidden" />}
    </View>
  );
}

interface TrackCardProps {
  track: Track;
  map: BaseMap | undefined;
  onPress: () => void;
}

export function TrackCard({ track, map, onPress }: TrackCardProps): ReactNode {
  const formatter = useFormatter();
  const { showSheet } = useSheets();
  const actions = useTrackActions(track);
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        {!isLargeText && (
          <TrackThumbnail
            key={`${track.id} ${getChunkVersion(track)}`}
            trackId={track.id}
            map={map}
          />
        )}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {track.name}
          </Text>
          <Text variant="captionStrong">{formatTrackSize(track, formatter)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatTrackStart(track)}
          </Text>
          <TrackBadges track={track} />
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${track.name}`}
        variant="plain"
        color="textSecondary"
        onPress={() => showSheet(<MenuSheet title={track.name} items={Object.values(actions)} />)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: 0,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.input },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, paddingTop: 2 },
});
