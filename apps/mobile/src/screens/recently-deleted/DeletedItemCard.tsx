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
import { useIsLargeText } from '../../ui/primitives.ts';
import { Text } from '../../ui/Text.tsx';
import { MAP_COLORS, SPACE } from '../../ui/tokens.ts';
import { describeItem, formatDaysLeft, formatItemName } from './deleted-item-text.ts';

const WARNING_DAY_COUNT = 3;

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
  const isLargeText = useIsLargeText();
  const name = formatItemName(item);
  return (
    <Card style={styles.card}>
      {!isLargeText && <ItemTile item={item} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={isLargeText ? 4 : 2}>
          {describeItem(item)}
        </Text>
        <Text
          variant="captionStrong"
          color={item.daysLeft <= WARNING_DAY_COUNT ? 'warning' : 'textSecondary'}
        >
          {formatDaysLeft(item.daysLeft)}
        </Text>
      </View>
      <IconButton icon={RotateCcw} label={`Restore ${name}`} variant="muted" onPress={onRestore} />
      <IconButton
        icon={Trash}
        label={`Delete ${name} for good`}
        variant="plain"
        color="danger"
        onPress={onPurge}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md, paddingRight: SPACE.xs },
  texts: { flex: 1, marginLeft: SPACE.md, marginRight: SPACE.sm },
});
