import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import { getDeviceSupport } from '../device-support.ts';
import { getGlyphsUrl, installGlyphs } from './glyphs.ts';

jest.mock('../../../assets/glyphs.zip', () => 1);
jest.mock('../device-support.ts');
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const ARCHIVE_URI = 'file:///mock/cache/glyphs.zip';
const rootDirectory = new Directory('file:///mock/document/glyphs');
const downloadAsync = jest.fn(async () => ({ localUri: ARCHIVE_URI }));
const flushToDisk = jest.fn();

function bundleArchive(hash) {
  Asset.fromModule.mockReturnValue({ hash, downloadAsync });
}

/** Resolves the URL template as MapLibre does, for each of the 256 ranges. */
function countInstalledRanges() {
  const ranges = Array.from({ length: 256 }, (_, index) => `${index * 256}-${index * 256 + 255}`);
  const template = getGlyphsUrl().replace('{fontstack}', 'Inter-SemiBold');
  return ranges.filter((range) => new File(template.replace('{range}', range)).exists).length;
}

beforeAll(() => {
  const archive = readFileSync('apps/mobile/assets/glyphs.zip');
  return new File(ARCHIVE_URI).write(new Uint8Array(archive));
});

beforeEach(() => {
  jest.restoreAllMocks();
  downloadAsync.mockClear();
  getDeviceSupport.mockReturnValue({ flushToDisk: flushToDisk.mockClear() });
  if (rootDirectory.exists) rootDirectory.delete();
  bundleArchive('first');
});

test('refers to the document directory, which the system never evicts', () => {
  expect(getGlyphsUrl()).toBe('file:///mock/document/glyphs/first/{fontstack}/{range}.pbf');
});

test('installs every range of the bundled archive', async () => {
  await installGlyphs();

  expect(countInstalledRanges()).toBe(256);
});

test('flushes the ranges while they are still staged', async () => {
  await installGlyphs();

  expect(flushToDisk).toHaveBeenCalledWith(
    '/mock/document/glyphs/staging/Inter-SemiBold/0-255.pbf',
  );
});

test('extracts once for concurrent and later calls', async () => {
  await Promise.all([installGlyphs(), installGlyphs()]);
  await installGlyphs();

  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

test('completes an installation that was interrupted', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(installGlyphs()).rejects.toThrow('ENOSPC');
  expect(countInstalledRanges()).toBe(0);

  await installGlyphs();

  expect(countInstalledRanges()).toBe(256);
});

test("replaces an earlier release's glyphs", async () => {
  await installGlyphs();
  bundleArchive('second');

  await installGlyphs();

  expect(rootDirectory.list().map((entry) => entry.name)).toEqual(['second']);
});
