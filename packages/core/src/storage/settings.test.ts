import { createTestStorage, reopenStorage } from '../../testing/storage.ts';
import { getSettings, updateSettings } from './settings.ts';

test("starts with the specification's defaults", async () => {
  const { storage } = await createTestStorage();

  expect(getSettings(storage)).toMatchObject({ trackIntervalS: 3, trackMinDistanceM: 5 });
});

test('keeps a change after a restart', async () => {
  const { storage } = await createTestStorage();

  await updateSettings(storage, { units: 'imperial', trackIntervalS: 60 });

  expect(getSettings(await reopenStorage(storage))).toMatchObject({
    units: 'imperial',
    trackIntervalS: 60,
  });
});

test.each([0, 61, 2.5])('rejects a track interval of %s s', async (trackIntervalS) => {
  const { storage } = await createTestStorage();

  await expect(updateSettings(storage, { trackIntervalS })).rejects.toMatchObject({
    failure: { code: 'invalidInput' },
  });
});

test('keeps the previous value when the commit fails', async () => {
  const { platform, storage } = await createTestStorage();
  platform.faults.isDiskFull = true;

  await expect(updateSettings(storage, { units: 'imperial' })).rejects.toThrow();

  expect(getSettings(storage).units).toBe('metric');
});
