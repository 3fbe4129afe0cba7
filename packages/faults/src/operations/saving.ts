import { commitDraft, openDraftForm, startDraft } from '@offline-mapper/core/collection/drafts.ts';
import { createQuickPoint } from '@offline-mapper/core/collection/quick-point.ts';
import { addVertex } from '@offline-mapper/core/geo/sketch-edits.ts';
import { createSketch } from '@offline-mapper/core/geo/sketch.ts';
import { setDraftText } from '@offline-mapper/core/model/draft.ts';
import { createDraftSaver } from '@offline-mapper/core/storage/drafts.ts';
import { setFeatureDeleted } from '@offline-mapper/core/storage/features.ts';
import type { Device } from '../device.ts';
import type { Operation, Step } from '../operation.ts';
import { createFix, createSurvey, memoize, openSurvey, saveName } from './survey.ts';

function createSteps(device: Device): Step[] {
  const addQuickPoint = memoize(async () => {
    const { storage, layer } = await openSurvey(device);
    return createQuickPoint(storage, layer.id, createFix(device, 0));
  });
  const beginDraft = memoize(async () => {
    const { storage, layer } = await openSurvey(device);
    return startDraft(storage, { layerId: layer.id });
  });
  const fillForm = memoize(async () => {
    const { storage, fieldId } = await openSurvey(device);
    const sketch = addVertex(createSketch('point'), [10.001, 47.5]);
    const draft = await openDraftForm(storage, { ...(await beginDraft()), sketch });
    return setDraftText(draft, fieldId, 'Pole 17');
  });
  const saveForm = memoize(async () => commitDraft(await device.getStorage(), await fillForm()));
  const beginEditDraft = memoize(async () =>
    startDraft(await device.getStorage(), { featureId: await saveForm() }),
  );

  return [
    { name: 'add a quick point', run: addQuickPoint },
    { name: 'start a draft', run: beginDraft },
    {
      name: 'type into the form',
      run: async () => createDraftSaver(await device.getStorage())(await fillForm()),
    },
    { name: 'save the form', run: saveForm },
    { name: 'edit the feature', run: beginEditDraft },
    {
      name: 'save its new name',
      run: async () => saveName(device, await beginEditDraft(), 'Pole 18'),
    },
    {
      name: 'delete the quick point',
      run: async () => setFeatureDeleted(await device.getStorage(), await addQuickPoint(), true),
    },
  ];
}

export const SAVING: Operation = {
  name: 'saving',
  prepare: createSurvey,
  createSteps,
  expectedCounts: { features: 1, drafts: 0 },
};
