import { listStampedKeys } from '../../testing/collection.ts';
import { createArrowMark, createTextMark } from '../../testing/marks.ts';
import { createTestProject, reopenStorage } from '../../testing/storage.ts';
import { createBookmark, listBookmarks, renameBookmark, setBookmarkDeleted } from './bookmarks.ts';
import {
  areMarksVisible,
  createMark,
  listMarks,
  setMarkDeleted,
  setMarksVisible,
  updateMark,
} from './marks.ts';

const BOOKMARK = { name: 'North gate', bounds: [9.9, 47.4, 10.1, 47.6], zoom: 14.5 };

describe('marks', () => {
  test('keeps a mark across a restart', async () => {
    const { storage, projectId } = await createTestProject();
    await createMark(storage, projectId, createTextMark({ text: ' 注意 ' }));

    expect(listMarks(await reopenStorage(storage), projectId)).toMatchObject([
      createTextMark({ text: '注意' }),
    ]);
  });

  test.each([
    ['an empty text', createTextMark({ text: ' ' })],
    [
      'an arrow with one end',
      createArrowMark({ geometry: { type: 'LineString', coordinates: [[1, 2]] } }),
    ],
    ['a colour that is not hexadecimal', createArrowMark({ color: 'red' })],
  ])('rejects %s', async (_, content) => {
    const { storage, projectId } = await createTestProject();

    await expect(createMark(storage, projectId, content)).rejects.toMatchObject({
      failure: { code: 'invalidInput' },
    });
  });

  test('stamps only the fields that change', async () => {
    const { storage, projectId } = await createTestProject();
    const markId = await createMark(storage, projectId, createTextMark());

    await updateMark(storage, markId, createTextMark({ color: '#000000' }));

    expect(await listStampedKeys(storage, 'marks', markId)).toEqual(['color']);
  });

  test('undoes an update from the previous mark', async () => {
    const { storage, projectId } = await createTestProject();
    const markId = await createMark(storage, projectId, createArrowMark());
    const [previous] = listMarks(storage, projectId);
    await updateMark(storage, markId, { widthPx: 8 });

    await updateMark(storage, markId, previous);

    expect(listMarks(storage, projectId)).toEqual([previous]);
  });

  test('omits an erased mark', async () => {
    const { storage, projectId } = await createTestProject();
    const markId = await createMark(storage, projectId, createArrowMark());

    await setMarkDeleted(storage, markId, true);

    expect(listMarks(storage, projectId)).toEqual([]);
  });

  test('restores an erased mark', async () => {
    const { storage, projectId } = await createTestProject();
    const markId = await createMark(storage, projectId, createArrowMark());
    await setMarkDeleted(storage, markId, true);

    await setMarkDeleted(storage, markId, false);

    expect(listMarks(storage, projectId)).toMatchObject([{ id: markId }]);
  });

  test('shows marks by default', async () => {
    const { storage, projectId } = await createTestProject();

    expect(areMarksVisible(storage, projectId)).toBe(true);
  });

  test('keeps marks hidden across a restart', async () => {
    const { storage, projectId } = await createTestProject();

    await setMarksVisible(storage, projectId, false);

    expect(areMarksVisible(await reopenStorage(storage), projectId)).toBe(false);
  });
});

describe('bookmarks', () => {
  test('keeps a renamed bookmark across a restart', async () => {
    const { storage, projectId } = await createTestProject();
    await renameBookmark(storage, await createBookmark(storage, projectId, BOOKMARK), 'Depot');

    expect(listBookmarks(await reopenStorage(storage), projectId)).toMatchObject([
      { ...BOOKMARK, name: 'Depot' },
    ]);
  });

  test('omits a deleted bookmark', async () => {
    const { storage, projectId } = await createTestProject();

    await setBookmarkDeleted(storage, await createBookmark(storage, projectId, BOOKMARK), true);

    expect(listBookmarks(storage, projectId)).toEqual([]);
  });
});
