// Regenerates apps/mobile/assets. The output is committed, so only a change here needs a run.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createGlyphArchive } from './glyphs.ts';
import { renderIcons } from './icons.ts';
import { createWorldOverview, type CountryTopology } from './world-overview.ts';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);

function readPackageFile(specifier: string): Promise<Buffer> {
  return readFile(new URL(import.meta.resolve(specifier)));
}

const atlas = await readPackageFile('world-atlas/countries-50m.json');
const font = await readPackageFile('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');

const files = {
  'world-overview.json': JSON.stringify(
    createWorldOverview(JSON.parse(atlas.toString()) as CountryTopology),
  ),
  'glyphs.zip': await createGlyphArchive(font),
  'Inter-OFL.txt': await readPackageFile('@expo-google-fonts/inter/LICENSE_FONT'),
  ...(await renderIcons()),
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, content] of Object.entries(files)) {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), content);
  console.log(`${fileName}: ${Buffer.byteLength(content)} bytes`);
}
