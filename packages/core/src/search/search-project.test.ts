import { createFormProject, createPointFeature, getLayer } from '../../testing/collection.ts';
import { createPoint } from '../../testing/factories.ts';
import { createTextMark } from '../../testing/marks.ts';
import { queryRows } from '../../testing/storage.ts';
import { createTrackPoint, importTrack } from '../../testing/tracks.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { createBookmark } from '../storage/bookmarks.ts';
import { setFeatureDeleted } from '../storage/features.ts';
import { convertToChoiceField, deleteField, saveField } from '../storage/fields.ts';
import { setLayerDeleted } from '../storage/layer-edits.ts';
import { createMark } from '../storage/marks.ts';
import { createProject } from '../storage/projects.ts';
import { purgeDeletedItems } from '../storage/purge.ts';
import { renameTrack } from '../storage/tracks.ts';
import { searchProject } from './search-project.ts';

const FIELDS = [
  { label: 'Name', type: 'text' },
  { label: 'Notes', type: 'text' },
  { label: 'Height', type: 'number' },
  { label: 'Inspected', type: 'date' },
  { label: 'Material', type: 'choice', choices: ['Wood', 'Steel'] },
];

/** Each row is a name, or values by field label. */
async function createSearchProject(rows) {
  const project = await createFormProject(FIELDS);
  const { storage, projectId, layerId, fields } = project;
  const featureIds = [];
  for (const row of rows) {
    const entries = Object.entries(typeof row === 'string' ? { Name: row } : row).map(
      ([label, value]) => {
        const field = fields.find((candidate) => candidate.label === label);
        return [field.id, field.choices.find((choice) => choice.label === value)?.id ?? value];
      },
    );
    featureIds.push(await createPointFeature(storage, layerId, Object.fromEntries(entries)));
  }
  const search = (text) => searchProject(storage, projectId, text);
  const searchTitles = async (text) => (await search(text)).map(({ title }) => title);
  return { ...project, featureIds, search, searchTitles };
}

function formatMatch({ match: { text, ranges } }) {
  return ranges.reduceRight(
    (result, { start, end }) =>
      `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );
}

function renameFirstChoice({ storage, layerId }, fieldIndex, label) {
  const field = getLayer(storage, layerId).fields[fieldIndex];
  const [choice, ...otherChoices] = field.choices;
  return saveField(storage, layerId, {
    ...field,
    choices: [{ ...choice, label }, ...otherChoices],
  });
}

describe('matching', () => {
  test.each([
    ['pole 17', '[Pole] [17]'],
    ['17 PO', '[Po]le [17]'],
    ['lodz', '[Łódź]'],
    ['tromso', '[Tromsø]'],
    ['strasse', 'Alte [Straße]'],
    ['ΑΘΗΝΑΣ', '[Αθήνας]'],
    ['cafe', '[Cafe\u0301] Nord'],
    ['елка', '[Ёлка]'],
    ['電柱', '東京の[電柱]17号'],
    ['ไฟฟ้า', 'เสา[ไฟฟ้า]แรงสูง'],
    ['서울', '[서울]역'],
    ['"A" OR b*', '[A] [or] [B]'],
    ['near(x', '🌲 [NEAR(x])'],
  ])('finds %s in %s', async (query, expected) => {
    const { search } = await createSearchProject([expected.replace(/[[\]]/g, ''), 'Other']);

    expect((await search(query)).map(formatMatch)).toEqual([expected]);
  });

  test.each(['', '"', '* ^ $ _', 'ole', 'pole 18', '柱電'])(
    'finds nothing for "%s"',
    async (query) => {
      const { search } = await createSearchProject([{ Name: 'Pole 17', Notes: '電柱' }]);

      expect(await search(query)).toEqual([]);
    },
  );

  test.each([
    ['12.5', 'Height', '[12.5]'],
    ['2027-01', 'Inspected', '[2027-01]-10'],
    ['ste', 'Material', '[Ste]el'],
    ['mast steel', 'Material', '[Steel]'],
  ])('finds %s in the field %s', async (query, label, expected) => {
    const { search } = await createSearchProject([
      { Name: 'Mast', Height: 12.5, Inspected: '2027-01-10', Material: 'Steel' },
    ]);

    const [result] = await search(query);

    expect([result.field.label, formatMatch(result)]).toEqual([label, expected]);
  });

  test('describes a feature by its layer, title and position', async () => {
    const { search, featureIds } = await createSearchProject(['Mast']);

    expect(await search('mast')).toMatchObject([
      {
        kind: 'feature',
        id: featureIds[0],
        title: 'Mast',
        layer: { name: 'Poles' },
        position: [10, 47.5],
      },
    ]);
  });

  test('cuts a long text before its match', async () => {
    const { search } = await createSearchProject([
      { Notes: 'Reached by the farm road from the north.\nThe insulator is cracked' },
    ]);

    expect((await search('crack')).map(formatMatch)).toEqual(['…insulator is [crack]ed']);
  });

  test('matches a long query against a layer of 300 fields', async () => {
    const { storage, projectId, layerId, fields } = await createFormProject(
      Array.from({ length: 300 }, (_, index) => ({ label: `Field ${index}`, type: 'text' })),
    );
    await createPointFeature(storage, layerId, { [fields[299].id]: 'alder' });

    expect(await searchProject(storage, projectId, 'a '.repeat(500))).toHaveLength(1);
  });

  test('finds the name of a track', async () => {
    const { storage, projectId, search } = await createSearchProject([]);
    const track = await importTrack(storage, projectId, [createTrackPoint()]);
    await renameTrack(storage, track.id, 'Ridge walk');

    expect(await search('walk')).toMatchObject([{ kind: 'track', title: 'Ridge walk' }]);
  });

  test('finds the names of layers, bookmarks and marks', async () => {
    const { storage, projectId, search } = await createSearchProject([]);
    await createBookmark(storage, projectId, { name: 'Pond', bounds: [9, 47, 11, 48], zoom: 9 });
    await createMark(storage, projectId, createTextMark({ text: 'Poor access' }));

    expect((await search('po')).map(({ kind }) => kind)).toEqual(['layer', 'bookmark', 'mark']);
  });
});

describe('ranking', () => {
  test('puts Pole 17 above more prefix matches than the limit', async () => {
    const names = Array.from({ length: 40 }, (_, index) => `Pole ${1700 + index}`);
    const { searchTitles } = await createSearchProject(['Pole 170', ...names, 'Pole 17']);

    const titles = await searchTitles('pole 17');

    expect(titles).toEqual(['Pole 17', 'Pole 170', ...names.slice(0, 28)]);
  });

  test('puts a title above another field', async () => {
    const { searchTitles } = await createSearchProject([{ Name: 'Mast', Height: 17 }, 'Pole 17']);

    expect(await searchTitles('17')).toEqual(['Pole 17', 'Mast']);
  });
});

describe('after a change', () => {
  test('finds only the new value of an edited feature', async () => {
    const { storage, featureIds, fields, searchTitles } = await createSearchProject(['Mast']);

    await updateFeature(storage, featureIds[0], { attributes: { [fields[0].id]: 'Tower' } });

    expect([await searchTitles('mast'), await searchTitles('tower')]).toEqual([[], ['Tower']]);
  });

  test('finds a moved feature', async () => {
    const { storage, featureIds, search } = await createSearchProject(['Mast']);

    await updateFeature(storage, featureIds[0], { geometry: createPoint(11, 48) });

    expect(await search('mast')).toMatchObject([{ position: [11, 48] }]);
  });

  test('finds only the new label of a renamed choice', async () => {
    const project = await createSearchProject([{ Name: 'Mast', Material: 'Wood' }]);

    await renameFirstChoice(project, 4, 'Timber');

    expect([await project.searchTitles('wood'), await project.searchTitles('timber')]).toEqual([
      [],
      ['Mast'],
    ]);
  });

  test.each(['Oak', '?'])('finds the text "%s" once it is a renamed choice', async (text) => {
    const project = await createSearchProject([
      { Name: 'A', Notes: text },
      { Name: 'B', Notes: 'Red oak' },
    ]);
    await convertToChoiceField(project.storage, project.layerId, project.fields[1].id);

    await renameFirstChoice(project, 1, 'Quercus');

    expect(await project.searchTitles('quercus')).toEqual(['A']);
  });

  test('omits the values of a deleted field', async () => {
    const { storage, layerId, fields, search } = await createSearchProject([{ Notes: 'Leaning' }]);

    await deleteField(storage, layerId, fields[1].id);

    expect(await search('leaning')).toEqual([]);
  });

  test('omits a deleted feature', async () => {
    const { storage, featureIds, searchTitles } = await createSearchProject(['Mast']);

    await setFeatureDeleted(storage, featureIds[0], true);

    expect(await searchTitles('mast')).toEqual([]);
  });

  test('finds a restored feature', async () => {
    const { storage, featureIds, searchTitles } = await createSearchProject(['Mast']);
    await setFeatureDeleted(storage, featureIds[0], true);

    await setFeatureDeleted(storage, featureIds[0], false);

    expect(await searchTitles('mast')).toEqual(['Mast']);
  });

  test('omits the features of a deleted layer', async () => {
    const { storage, layerId, search } = await createSearchProject(['Mast']);

    await setLayerDeleted(storage, layerId, true);

    expect(await search('mast')).toEqual([]);
  });

  test('omits the features of another project', async () => {
    const { storage } = await createSearchProject(['Mast']);
    const projectId = await createProject(storage, { name: 'B', description: '', mapId: null });

    expect(await searchProject(storage, projectId, 'mast')).toEqual([]);
  });

  test('omits the features of an unfinished import', async () => {
    const { storage, search } = await createSearchProject(['Mast']);

    await queryRows(storage, 'UPDATE layers SET is_staged = 1');

    expect(await search('mast')).toEqual([]);
  });

  test('leaves no token of a purged layer in the index', async () => {
    const { storage, projectId, layerId } = await createSearchProject(['Mast', {}]);
    await setLayerDeleted(storage, layerId, true);

    await purgeDeletedItems(storage, projectId);

    await queryRows(storage, 'CREATE VIRTUAL TABLE tokens USING fts5vocab (feature_search, row)');
    expect(await queryRows(storage, 'SELECT term FROM tokens')).toEqual([]);
  });
});
