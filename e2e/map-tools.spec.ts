import { expect, test } from './support/fixtures.ts';
import { dragFingers, dragPointer } from './support/marks.ts';

const RED = [0xf0, 0x41, 0x3e];
const BLUE = [0x1c, 0x8f, 0xe0];

test('acceptance 12: searching "pole 17" offline lists the feature, which opens its card', async ({
  app,
  page,
}) => {
  await app.startSampleProject();
  await app.press('Search');
  await page.context().setOffline(true);

  await app.getTextField('Search this project').pressSequentially('pole 17');
  await expect(app.getText('1 result')).toBeVisible();
  await app.press(/^Pole 17/);

  await expect(page.getByRole('dialog', { name: 'Pole 17' })).toBeVisible();
});

test('marks stay on the ground when two fingers move and zoom the map', async ({
  app,
  map,
  page,
}) => {
  await app.startEmptyProject();
  await map.jumpCamera({ center: [10.1, 47.5], zoom: 16 });
  await app.press('Tools', /^Marks/);
  await page.getByRole('radio', { name: 'Thick' }).click();
  await dragPointer(page, '140 380, 170 350, 200 380, 230 350');
  await page.getByRole('radio', { name: 'Blue' }).click();
  await app.press('Arrow');
  await dragPointer(page, '140 430, 230 430');
  await app.press('Text');
  await page.mouse.click(140, 380);
  await app.getTextField('Text on the map').fill('ممر 電柱');
  await app.press('Save', 'Draw');
  await expect.poll(() => map.getFeatures('marks')).toHaveLength(2);

  // The span doubles while its centre moves from (190, 400) to (200, 410).
  await dragFingers(page, '165 400, 215 400', '160 405, 230 405', '150 410, 250 410');
  await map.waitUntilIdle();

  const [stroke, arrow] = (await map.getFeatures('marks')).map(
    ({ geometry }) => geometry.coordinates[0],
  );
  const matchPoint = (x, y) => ({ x: expect.closeTo(x, -0.5), y: expect.closeTo(y, -0.5) });
  const label = await app.getText('ممر 電柱').boundingBox();
  expect(await map.getFeatures('marks')).toHaveLength(2);
  expect(await map.projectPosition(stroke.at(-1))).toEqual(matchPoint(280, 310));
  expect(await map.projectPosition(arrow[1])).toEqual(matchPoint(280, 470));
  expect({ x: label.x + label.width / 2, y: label.y + label.height / 2 }).toEqual(
    matchPoint(100, 370),
  );
  expect([await map.getColorAt(stroke.at(-1)), await map.getColorAt(arrow[0])]).toEqual([
    RED,
    BLUE,
  ]);
});
