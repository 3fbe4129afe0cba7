import { readWithGdal } from '@offline-mapper/core/testing/gdal.ts';
import { PASSWORD } from '@offline-mapper/core/testing/protected-map.ts';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addPoint, createProjectFile, setValues } from '../apps/mobile/testing/project-files.ts';
import { runPackager } from '../apps/packager/testing/packager-process.ts';
import { WELL_POSITION, writeRaster } from '../apps/packager/testing/survey-files.ts';
import { openColleagueDevice } from './support/colleagues.ts';
import { expect, test } from './support/fixtures.ts';
import { SCRYPT_TIMEOUT_MS, submitPassword } from './support/protection.ts';

const POLES = 'Poles and towers';

async function buildProtectedMap(directory: string): Promise<string> {
  mkdirSync(directory, { recursive: true });
  await writeRaster(directory, 'photo');
  await runPackager(['build', 'photo.tif', '--password-stdin', '--output', 'Grid.mappack'], {
    directory,
    input: PASSWORD,
  });
  return join(directory, 'Grid.mappack');
}

/** Both crews rate Pole 1 and add a pole. Crew B leaves its pole without the required number. */
async function collectCrewFiles(projectFile): Promise<string[]> {
  const crewA = await openColleagueDevice(projectFile, 'Crew A');
  await setValues(crewA, 'Pole 1', { Condition: 'Fair', Material: 'Wood' });
  await addPoint(crewA, POLES, { 'Pole number': 'Pole 2', Condition: 'Good' }, [10.006, 50.005]);
  const crewB = await openColleagueDevice(projectFile, 'Crew B');
  await setValues(crewB, 'Pole 1', { Condition: 'Critical' });
  await addPoint(crewB, POLES, { Condition: 'Poor' }, [10.007, 50.005]);
  return [(await createProjectFile(crewA)).uri, (await createProjectFile(crewB)).uri];
}

test('scenario 3: a lead sends a protected map and a project, merges two crews’ work and exports a GeoPackage', async ({
  app,
  device,
  map,
  page,
  system,
}, testInfo) => {
  test.setTimeout(240_000);
  const mapPath = await buildProtectedMap(testInfo.outputPath('office'));

  await device.openApp({ position: WELL_POSITION, locationAccess: 'granted' });
  await app.press('Import');
  await system.pickFile(mapPath);
  await app.press(/^Grid/);
  await submitPassword(app, PASSWORD);
  await expect(app.getText('No projects on this map yet.')).toBeVisible({
    timeout: SCRYPT_TIMEOUT_MS,
  });
  await app.getButton('New project').last().click();
  await app.press(/^Blank/);
  await page.getByRole('radio', { name: /^Electrical energy/ }).click();
  await app.submitNewProject('Line 7');
  await app.press('Quick Point', 'Edit');
  await app.getTextField(/^Pole number/).fill('Pole 1');
  await app.press('Save');

  await app.press('Project menu', /^Send project/, 'Share map');
  expect((await system.receiveSharedFile()).bytes).toEqual(readFileSync(mapPath));
  await app.press('Send');
  const [crewAPath, crewBPath] = await collectCrewFiles(await system.receiveSharedFile());

  await system.openWith(crewAPath);
  await app.press('Review changes', 'Merge 2 changes');
  await expect(app.getText('Changes merged')).toBeVisible();
  await system.openWith(crewBPath);
  await app.press('Review changes');
  await expect(page.getByRole('radio')).toHaveText([/Fair$/, 'Crew BCritical']);
  await page.getByRole('radio', { name: 'Crew B: Critical' }).click();
  await app.press('Merge 2 changes');
  await map.waitUntilIdle();

  await app.press('Project menu', /^Features/, 'Filter');
  await page.getByRole('radio', { name: 'Needs description' }).click();
  await expect(app.getButton(/^Pole \d/)).toHaveCount(0);
  await expect(app.getButton(/^Unnamed point/)).toHaveCount(1);

  await app.press('Back', 'Project menu', 'Export', 'Export and share');
  const { name, bytes } = await system.receiveSharedFile();
  const poles = (await readWithGdal(name, bytes))[POLES].features;
  expect(poles.map(({ properties }) => properties)).toMatchObject([
    { 'Pole number': 'Pole 1', Condition: 'Critical', Material: 'Wood', status: 'complete' },
    { 'Pole number': 'Pole 2', Condition: 'Good', status: 'complete' },
    { 'Pole number': null, Condition: 'Poor', status: 'needs_description' },
  ]);
  expect(poles[2].geometry.coordinates).toEqual([10.007, 50.005]);
});
