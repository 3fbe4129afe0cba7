import { readFileSync } from 'node:fs';
import { createLayerProject, selectProject } from '../../testing/exports.ts';
import { createPoint } from '../../testing/factories.ts';
import { readWithGdal } from '../../testing/gdal.ts';
import { createFeatures } from '../../testing/storage.ts';
import { updateFeature } from '../../testing/update-feature.ts';
import { updateSettings } from '../storage/settings.ts';
import { exportProject } from './export-project.ts';

async function exportEditedFeature(format, creator, updater) {
  const project = await createLayerProject();
  const { storage, layerId } = project;
  await updateSettings(storage, { authorName: creator });
  const [featureId] = await createFeatures(storage, layerId, [createPoint()]);
  await updateSettings(storage, { authorName: updater });
  await updateFeature(storage, featureId, { geometry: createPoint(11, 48) });
  const { path } = await exportProject(storage, selectProject(project), format);
  return Object.values(await readWithGdal(path, readFileSync(path)))[0].features[0].properties;
}

test.each(['geopackage', 'shapefile', 'geojson'])(
  '%s names who added and who last changed a feature',
  async (format) => {
    const properties = await exportEditedFeature(format, 'Crew <A> & B', 'Crew C');

    expect(properties).toMatchObject({ created_by: 'Crew <A> & B', updated_by: 'Crew C' });
  },
);

test('a layer without any name has no columns for names', async () => {
  expect(await exportEditedFeature('geopackage', '', '')).not.toHaveProperty('created_by');
});
