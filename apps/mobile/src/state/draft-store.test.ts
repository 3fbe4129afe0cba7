import { startDraft } from '@offline-mapper/core/collection/drafts.ts';
import { addVertex } from '@offline-mapper/core/geo/sketch-edits.ts';
import { drawSketch, readFeature } from '@offline-mapper/core/testing/collection.ts';
import { createTestProject } from '@offline-mapper/core/testing/storage.ts';
import { createDraftStore } from './draft-store.ts';

test('saves a vertex that is added while the shape is being checked', async () => {
  const { storage, lineLayer } = await createTestProject();
  const { openDraft, updateDraft, commitOpenDraft } = createDraftStore(storage).getState();
  const sketch = drawSketch('line', [
    [10, 47],
    [11, 47],
  ]);
  openDraft({ ...(await startDraft(storage, { layerId: lineLayer.id })), sketch });

  const saving = commitOpenDraft();
  updateDraft((draft) => ({ ...draft, sketch: addVertex(sketch, [12, 47]) }));

  const { geometry } = await readFeature(storage, await saving);
  expect(geometry.coordinates.at(-1)).toEqual([12, 47]);
});
