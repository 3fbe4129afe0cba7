import type { Bookmark } from '@offline-mapper/core/model/bookmark.ts';
import { createBookmark, filterProjectBookmarks } from '@offline-mapper/core/storage/bookmarks.ts';
import { FlashList } from '@shopify/flash-list';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEntities } from '../../../hooks/use-entities.ts';
import { useMapStore } from '../../../map/map-context.ts';
import { useMapModeActions, useSheets, useStorage } from '../../../state/app-context.ts';
import { formatCount } from '../../../text/numbers.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconDisc } from '../../../ui/IconDisc.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { NameSheet } from '../../../ui/NameSheet.tsx';
import { useFontScale } from '../../../ui/primitives.ts';
import { SheetPanel } from '../../../ui/SheetPanel.tsx';
import { ModeLayout } from '../ModeLayout.tsx';
import { useOpenProject } from '../project-context.ts';
import { captureView, showBookmark, suggestBookmarkName } from './bookmark-view.ts';
import { BOOKMARK_ROW_HEIGHT, BookmarkRow } from './BookmarkRow.tsx';

/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 3.5;

export function BookmarksMode(): ReactNode {
  const storage = useStorage();
  const mapStore = useMapStore();
  const { projectId } = useOpenProject();
  const { resetMode } = useMapModeActions();
  const { showSheet } = useSheets();
  const fontScale = useFontScale();
  const allBookmarks = useEntities('bookmarks');
  const bookmarks = useMemo(
    () => filterProjectBookmarks(allBookmarks, projectId),
    [allBookmarks, projectId],
  );
  const isEmpty = bookmarks.length === 0;
  const listHeight =
    Math.min(bookmarks.length, MAX_VISIBLE_ROW_COUNT) *
    BOOKMARK_ROW_HEIGHT *
    Math.max(1, fontScale);

  function addBookmark(): void {
    const view = captureView(mapStore.getState());
    showSheet(
      <NameSheet
        title="New bookmark"
        initialName={suggestBookmarkName(bookmarks)}
        onSave={(name) => createBookmark(storage, projectId, { ...view, name })}
      />,
    );
  }

  function openBookmark(bookmark: Bookmark): void {
    showBookmark(mapStore.getState(), bookmark);
    resetMode();
  }

  return (
    <ModeLayout
      sheet={
        <SheetPanel
          title="Bookmarks"
          subtitle={isEmpty ? undefined : formatCount(bookmarks.length, 'saved view')}
          isScrollable={isEmpty}
          onClose={resetMode}
          footer={
            <Button
              label="Add this view"
              icon={BookmarkPlus}
              variant="primary"
              onPress={addBookmark}
            />
          }
        >
          {isEmpty ? (
            <ListRow
              isFlush
              title="No bookmarks yet"
              subtitle="Move the map to an area you’ll come back to, then add the view."
              leading={<IconDisc icon={BookmarkIcon} />}
            />
          ) : (
            <View style={{ height: listHeight, flexShrink: 1 }}>
              <FlashList
                data={bookmarks}
                keyExtractor={({ id }) => id}
                // The default would keep a new first row scrolled out of view.
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                  <BookmarkRow bookmark={item} onPress={() => openBookmark(item)} />
                )}
              />
            </View>
          )}
        </SheetPanel>
      }
    />
  );
}
