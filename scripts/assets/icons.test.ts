import sharp from 'sharp';
import { renderIcons } from './icons.ts';

let icons;

beforeAll(async () => {
  icons = await renderIcons();
});

test('renders the app icon at 1024 px without an alpha channel', async () => {
  const metadata = await sharp(icons['icon.png']).metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each(['adaptive-icon.png', 'monochrome-icon.png'])(
  "keeps %s inside Android's safe zone",
  async (fileName) => {
    const safeRadiusPx = (512 * 66) / 108;
    const getRadiusPx = (index) => Math.hypot((index % 1024) - 512, Math.floor(index / 1024) - 512);

    const alpha = await sharp(icons[fileName]).extractChannel('alpha').raw().toBuffer();

    expect(alpha.some((value, index) => value > 0 && getRadiusPx(index) > safeRadiusPx)).toBe(
      false,
    );
  },
);
