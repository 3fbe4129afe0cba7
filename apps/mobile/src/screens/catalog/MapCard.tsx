import type { BaseMap } from '@offline-mapper/core/model/base-map.ts';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockArt } from '../../map/thumbnail/LockArt.tsx';
import { MapThumbnail } from '../../map/thumbnail/MapThumbnail.tsx';
import { UnlockSheet } from '../../protection/UnlockSheet.tsx';
import { useServices } from '../../services/context.ts';
import { useSheets } from '../../state/app-context.ts';
import { describeMapFile } from '../../text/maps.ts';
import { formatCount } from '../../text/numbers.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { SIZE, SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useIsScreenLow } from '../../ui/use-is-screen-low.ts';
import { MapMenu } from './MapMenu.tsx';

const FORMAT_LABELS: Record<BaseMap['format'], string> = {
  mbtiles: 'MBTiles',
  packaged: 'Map package',
};

interface MapCardProps {
  map: BaseMap;
  projectCount: number;
}

export function MapCard({ map, projectCount }: MapCardProps): ReactNode {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { showSheet } = useSheets();
  const thumbnailStyle = useIsScreenLow() ? styles.lowThumbnail : styles.thumbnail;
  const details = `${FORMAT_LABELS[map.format]} · ${describeMapFile(map, clock.now())}`;

  function openMap(): void {
    const showProjects = (): void => navigation.navigate('Projects', { mapId: map.id });
    if (map.isLocked) showSheet(<UnlockSheet map={map} onContinue={showProjects} />);
    else showProjects();
  }

  return (
    <Card>
      <Touchable onPress={openMap}>
        {map.isProtected ? (
          <LockArt isLocked={map.isLocked} iconSize={34} style={thumbnailStyle} />
        ) : (
          <MapThumbnail map={map} style={thumbnailStyle} />
        )}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {map.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
        <View style={styles.badges}>
          {projectCount > 0 && <Badge tone="raised" label={formatCount(projectCount, 'project')} />}
          {map.isProtected && (
            <Badge tone="raised" label={map.isLocked ? 'Protected' : 'Unlocked'} />
          )}
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={Ellipsis}
          label={`Options for ${map.name}`}
          variant="plain"
          color="textSecondary"
          onPress={() => showSheet(<MapMenu map={map} details={details} />)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 136 },
  lowThumbnail: { height: 80 },
  texts: {
    paddingVertical: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingRight: SIZE.touchTarget + SPACE.xs,
  },
  badges: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
  menuButton: { position: 'absolute', right: SPACE.xs, bottom: 9 },
});
