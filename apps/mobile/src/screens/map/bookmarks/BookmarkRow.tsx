import { calculateDistanceM } from '@offline-mapper/core/geo/distance.ts';
import { fitCamera } from '@offline-mapper/core/geo/mercator.ts';
import type { Bookmark } from '@offline-mapper/core/model/bookmark.ts';
import { renameBookmark, setBookmarkDeleted } from '@offline-mapper/core/storage/bookmarks.ts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/use-formatter.ts';
import { useUndoableDeletion } from '../../../hooks/use-undoable-deletion.ts';
import { MapThumbnail } from '../../../map/thumbnail/MapThumbnail.tsx';
import { useSheets, useStorage, useToasts } from '../../../state/app-context.ts';
import { joinQuantity } from '../../../text/quantities.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { MenuSheet } from '../../../ui/MenuSheet.tsx';
import { NameSheet } from '../../../ui/NameSheet.tsx';
import { RADIUS, SPACE } from '../../../ui/tokens.ts';
import { useOpenProject } from '../project-context.ts';

const THUMBNAIL_SIZE = { width: 64, height: 64 };

export const BOOKMARK_ROW_HEIGHT = THUMBNAIL_SIZE.height + 2 * SPACE.sm;

export function BookmarkRow({
  bookmark,
  onPress,
}: {
  bookmark: Bookmark;
  onPress: () => void;
}): ReactNode {
  const storage = useStorage();
  const formatter = useFormatter();
  const { map } = useOpenProject();
  const { showSheet } = useSheets();
  const { showError } = useToasts();
  const deleteWithUndo = useUndoableDeletion();
  const { id, name, bounds, zoom } = bookmark;
  const camera = useMemo(
    () => fitCamera(bounds, { size: THUMBNAIL_SIZE, maxZoom: zoom, mode: 'cover' }),
    [bounds, zoom],
  );
  // Measured to the centre and doubled, since a view can span more than half the globe.
  const widthM = 2 * calculateDistanceM([bounds[0], camera.center[1]], camera.center);

  const menuItems = [
    {
      icon: Pencil,
      label: 'Rename',
      onPress: () =>
        showSheet(
          <NameSheet
            title="Rename bookmark"
            initialName={name}
            onSave={(newName) => renameBookmark(storage, id, newName)}
          />,
        ),
    },
    {
      icon: Trash,
      label: 'Delete',
      isDestructive: true,
      onPress: () =>
        void deleteWithUndo('Bookmark deleted', (isDeleted) =>
          setBookmarkDeleted(storage, id, isDeleted),
        ).catch(showError),
    },
  ];
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          isFlush
          title={name}
          subtitle={`${joinQuantity(formatter.formatDistance(widthM))} wide`}
          leading={<MapThumbnail map={map} camera={camera} style={styles.thumbnail} />}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${name}`}
        variant="plain"
        onPress={() => showSheet(<MenuSheet title={name} items={menuItems} />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.lg },
  main: { flex: 1 },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: RADIUS.input },
});
