import { createPoint } from '../../testing/factories.ts';
import { createFeatures, createTestProject, reopenStorage } from '../../testing/storage.ts';
import { LANDMARK_TABLE, loadLandmarks, setLandmarkPinned } from './landmarks.ts';

async function createLandmark() {
  const { storage, projectId, pointLayer } = await createTestProject();
  const [featureId] = await createFeatures(storage, pointLayer.id, [createPoint(), createPoint()]);
  await setLandmarkPinned(storage, featureId, true);
  return { storage, projectId, featureId };
}

test('a pin survives a restart', async () => {
  const { storage, projectId, featureId } = await createLandmark();
  const reopenedStorage = await reopenStorage(storage);

  await loadLandmarks(reopenedStorage);

  expect(reopenedStorage.store.getTable(LANDMARK_TABLE)).toEqual({ [featureId]: { projectId } });
});

test('unpinning removes the landmark', async () => {
  const { storage, featureId } = await createLandmark();

  await setLandmarkPinned(storage, featureId, false);

  expect(storage.store.getRowIds(LANDMARK_TABLE)).toEqual([]);
});
