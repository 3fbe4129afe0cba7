import { expect, test, type Phone } from './support/fixtures.ts';

const POLE_POSITION = [10, 47.5];
const PHOTO_POSITION = [10.001, 47.5005];

async function sendProject({ app, system }: Phone, senderName: string) {
  await app.press('Project menu', /^Send project/);
  await app.getTextField('Your name · Optional').fill(senderName);
  await app.press('Send');
  const { name, mime, bytes } = await system.receiveSharedFile();
  return { name, mimeType: mime, buffer: bytes };
}

async function openFeature({ map }: Phone, position: number[]): Promise<void> {
  await map.jumpCamera({ center: position, zoom: 17 });
  await map.pressAt(position);
}

async function describePole(phone: Phone, values: Record<string, string>): Promise<void> {
  const { app } = phone;
  await openFeature(phone, POLE_POSITION);
  await app.getButton('Edit').last().click();
  for (const [label, text] of Object.entries(values)) await app.getTextField(label).fill(text);
  await app.press('Save');
  // The form has a Close button too, until it has saved.
  await expect(app.getButton('Navigate')).toBeVisible();
  await app.press('Close');
}

test('merge: a lead gets a colleague’s photo and decides a conflict', async ({
  page,
  app,
  device,
  system,
  map,
  secondPhone: colleague,
}) => {
  test.slow();
  const lead = { page, app, device, system, map };
  await app.startEmptyProject({ position: POLE_POSITION });
  await app.press('Quick Point', 'Edit');
  await app.getTextField('Name · Required').fill('Pole 18');
  await app.press('Save');
  const preparedFile = await sendProject(lead, 'Crew A');
  await describePole(lead, { Notes: 'Leaning' });

  await colleague.device.openApp({
    locationAccess: 'granted',
    cameraPermission: 'granted',
    position: PHOTO_POSITION,
  });
  await colleague.system.openWith(preparedFile);
  await expect(colleague.app.getText('Survey, from Crew A')).toBeVisible();
  await colleague.app.press('Import project');
  await describePole(colleague, { 'Name · Required': 'Pole 18a', Notes: 'Broken' });
  await colleague.app.press('Camera');
  await colleague.system.pressShutter();
  await expect(colleague.app.getButton('Edit')).toBeVisible();
  const returnedFile = await sendProject(colleague, 'Crew B');

  await app.press('Project menu', 'Import data');
  await system.pickFile(returnedFile);
  await app.press('Review changes');
  await expect(page.getByLabel('1 Photo')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['MineLeaning', 'Crew BBroken']);
  await page.getByRole('radio', { name: 'Mine: Leaning' }).click();
  await app.press('Merge 3 changes');
  await expect(app.getText('Changes merged')).toBeVisible();

  await openFeature(lead, POLE_POSITION);
  await expect(page.getByRole('dialog', { name: 'Pole 18a' })).toContainText('Leaning');
  await app.press('Close');
  await openFeature(lead, PHOTO_POSITION);
  await expect(app.getButton('Open photo 1').locator('img')).toHaveJSProperty('naturalWidth', 400);
});
