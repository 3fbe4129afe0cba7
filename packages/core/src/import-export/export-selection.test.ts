import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { attachFile, createLayerProject, selectProject } from '../../testing/exports.ts';
import { createPoint } from '../../testing/factories.ts';
import { readWithGdal } from '../../testing/gdal.ts';
import { createArrowMark, createTextMark } from '../../testing/marks.ts';
import { createFeatures } from '../../testing/storage.ts';
import { createMark } from '../storage/marks.ts';
import { planExport } from './export-plan.ts';
import { exportProject } from './export-project.ts';

const TEXT = '注意 <Gate> & "bridge"';

async function exportMarks(format, hasMarks = true) {
  const project = await createLayerProject();
  await createMark(project.storage, project.projectId, createTextMark({ text: TEXT }));
  await createMark(project.storage, project.projectId, createArrowMark({ color: '#112233' }));
  return exportProject(project.storage, { ...selectProject(project), hasMarks }, format);
}

function readExport({ path }) {
  const bytes = readFileSync(path);
  return path.endsWith('.kmz')
    ? readWithGdal('doc.kml', unzipSync(bytes)['doc.kml'])
    : readWithGdal(path, bytes);
}

async function selectTwoOfFour() {
  const project = await createLayerProject();
  await attachFile(project);
  const [firstId, , thirdId] = await createFeatures(
    project.storage,
    project.layerId,
    [1, 2, 3].map((longitude) => createPoint(longitude, 0)),
  );
  return { ...project, selection: { ...selectProject(project), featureIds: [thirdId, firstId] } };
}

test.each([
  ['geopackage', 'text'],
  ['kml', 'Name'],
  ['kmz', 'Name'],
])('GDAL reads the marks in %s', async (format, textColumn) => {
  const { mark_texts: texts, mark_lines: lines } = await readExport(await exportMarks(format));

  expect(texts.features).toMatchObject([
    { geometry: createPoint(), properties: { [textColumn]: TEXT } },
  ]);
  const [shaft, head] = lines.features[0].geometry.coordinates;
  expect([shaft, head[1]]).toEqual([createArrowMark().geometry.coordinates, [10.01, 47.5]]);
});

test('writes the kind and style of a mark as GeoPackage columns', async () => {
  const { mark_lines: lines } = await readExport(await exportMarks('geopackage'));

  expect(lines.features).toMatchObject([
    { properties: { kind: 'arrow', color: '#112233', width_px: 4 } },
  ]);
});

test('draws a mark in KML with its own colour and width', async () => {
  const { path } = await exportMarks('kml');

  expect(readFileSync(path, 'utf8')).toContain(
    '<LineStyle><color>ff332211</color><width>4</width></LineStyle>',
  );
});

test.each([
  ['gpx', true],
  ['geopackage', false],
])('writes no marks to %s when hasMarks is %s', async (format, hasMarks) => {
  expect((await exportMarks(format, hasMarks)).featureCount).toBe(0);
});

test('exports only the selected features', async () => {
  const { storage, selection } = await selectTwoOfFour();

  const { Poles: layer } = await readExport(await exportProject(storage, selection, 'geopackage'));

  expect(layer.features.map(({ geometry }) => geometry.coordinates[0])).toEqual([1, 3]);
});

test('plans only the selected features and their attachments', async () => {
  const { storage, selection } = await selectTwoOfFour();

  expect(await planExport(storage, selection, 'kmz')).toMatchObject({
    pointCount: 2,
    attachmentCount: 0,
  });
});
