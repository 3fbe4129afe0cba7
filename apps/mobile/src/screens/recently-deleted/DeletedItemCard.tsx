import type { DeletedItem } from '@offline-mapper/core/model/deleted-item.ts';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { ColorTile, LayerTile } from '../../ui/LayerTile.tsx';
import { useFontScale } from '../../ui/primitives.ts';
import { Text } from '../../ui/Text.tsx';
import { MAP_COLORS, SPACE } from '../../ui/tokens.ts';
import { describeItem, formatDaysLeft, formatItemName } from './deleted-item-text.ts';

const WARNING_DAY_COUNT = 3;

/** With less room than this for the tile and the texts, the buttons move below them. */
const MIN_SUMMARY_WIDTH = 220;

function ItemTile({ item }: { item: DeletedItem }): ReactNode {
  if (item.layer) return <LayerTile layer={item.layer} />;
  if (item.kind === 'track') return <ColorTile icon={Route} color={MAP_COLORS.track} />;
  return <IconDisc icon={FolderOpen} />;
}

interface DeletedItemCardProps {
  item: DeletedItem;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedItemCard({ item, onRestore, onPurge }: DeletedItemCardProps): ReactNode {
  const fontScale = useFontScale();
  const name = formatItemName(item);
  return (
    <Card style={styles.card}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <ItemTile item={item} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {describeItem(item)}
          </Text>
          <Text
            variant="captionStrong"
            color={item.daysLeft <= WARNING_DAY_COUNT ? 'warning' : 'textSecondary'}
          >
            {formatDaysLeft(item.daysLeft)}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={RotateCcw}
          label={`Restore ${name}`}
          variant="muted"
          onPress={onRestore}
        />
        <IconButton
          icon={Trash}
          label={`Delete ${name} for good`}
          variant="plain"
          color="danger"
          onPress={onPurge}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACE.md,
    paddingRight: SPACE.xs,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, marginLeft: SPACE.md, marginRight: SPACE.sm },
  buttons: { flexDirection: 'row' },
});
