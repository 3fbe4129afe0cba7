import { getLayer, readFeature, readFieldRevisions } from '../../testing/collection.ts';
import {
  afterNextEdit,
  createTwoBatchProject,
  interruptEdit,
} from '../../testing/interruptions.ts';
import { queryRows, reopenStorage } from '../../testing/storage.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { sendProject } from '../merge/send-project.ts';
import { runBackgroundCleanup } from '../recovery/launch-cleanup.ts';
import { searchProject } from '../search/search-project.ts';
import { finishBackfills } from './backfills.ts';
import { countFieldValues } from './field-values.ts';
import { deleteField, saveField } from './fields.ts';

let project, storage, layerId;

beforeEach(async () => {
  project = await createTwoBatchProject();
  ({ storage, layerId } = project);
});

describe('a field that was deleted from more features than one batch', () => {
  beforeEach(() => deleteField(storage, layerId, project.name.id));

  test('is gone from its layer at once', () => {
    expect(getLayer(storage, layerId).fields).toEqual([project.height]);
  });

  test('is not searched while values remain', async () => {
    expect(await countFieldValues(storage, layerId, project.name.id)).toBe(2);
    expect(await searchProject(storage, project.projectId, 'pole')).toMatchObject([
      { kind: 'layer' },
    ]);
  });

  test('loses the remaining values after the next launch', async () => {
    storage = await reopenStorage(storage);

    await runBackgroundCleanup(storage);

    expect(await countFieldValues(storage, layerId, project.name.id)).toBe(0);
  });

  test('loses the remaining values before the project is sent', async () => {
    await sendProject(storage, project.projectId);

    expect(await countFieldValues(storage, layerId, project.name.id)).toBe(0);
  });

  test('leaves a feature that is edited meanwhile its new value', async () => {
    const { attributes } = await readFeature(storage, project.lastId);
    const changes = { attributes: { ...attributes, [project.height.id]: 4 } };
    await updateFeature(storage, project.lastId, changes);

    await finishBackfills(storage);

    expect((await readFeature(storage, project.lastId)).attributes).toEqual({
      [project.height.id]: 4,
    });
  });

  test('stamps the remaining values with a new revision', async () => {
    await finishBackfills(storage);

    expect(await readFieldRevisions(storage, 'features', project.lastId)).toMatchObject({
      [`attribute:${project.name.id}`]: `${storage.replicaId}:2`,
    });
  });
});

describe('a field that becomes required in more features than one batch', () => {
  const requireHeight = () => saveField(storage, layerId, { ...project.height, isRequired: true });

  test('has changed every status once it is saved', async () => {
    await requireHeight();

    expect(getLayer(storage, layerId).statistics.completeCount).toBe(0);
  });

  test('lets another task use the database between two batches', async () => {
    const rows = afterNextEdit(storage, () =>
      queryRows(storage, 'SELECT complete_count FROM layers'),
    );

    await requireHeight();

    expect(await rows).toEqual([{ complete_count: 2 }]);
  });

  test('changes the remaining statuses when it is saved again after a failure', async () => {
    await interruptEdit(project, requireHeight);

    await requireHeight();

    expect(getLayer(storage, layerId).statistics.completeCount).toBe(0);
  });
});
