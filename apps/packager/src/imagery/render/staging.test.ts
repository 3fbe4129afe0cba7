import sharp from 'sharp';
import {
  BLUE,
  createFixtureWriter,
  drawQuarters,
  GREEN,
  RED,
  YELLOW,
} from '../../../testing/imagery-fixtures.ts';
import { readColor, startImageryProcess } from '../../../testing/imagery.ts';

const engine = startImageryProcess();
const { writeImage } = createFixtureWriter();

// 32.5 million pixels, just over the limit for reading in place. Each is a tile pixel of zoom 5.
const SIZE_PX = 5700;
const WORLD_FILE = '4892 0 0 -4892 -13942200 13942200';

test.each([
  [
    'a JPEG',
    '.jpg',
    (image) => image.jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false }),
  ],
  ['a striped TIFF', '.tif', (image) => image.tiff({ compression: 'packbits', tileHeight: 48 })],
])('renders %s that is too large to read in place', async (_, extension, encode) => {
  const small = await drawQuarters().removeAlpha().png().toBuffer();
  const image = encode(sharp(small).resize(SIZE_PX, SIZE_PX, { kernel: 'nearest' }));
  const path = await writeImage(image, extension, { '.wld': WORLD_FILE });

  const { tiles } = await engine.render([path], {
    sourceCrs: '3857',
    maxZoom: 1,
    tileFormat: 'png',
    isPoolShared: false,
  });

  const positions = [
    [-120, 75],
    [120, 75],
    [-120, -75],
    [120, -75],
  ];
  const colors = await Promise.all(positions.map((position) => readColor(tiles, position)));
  // JPEG's conversion to YCbCr and back changes a channel by up to 2.
  expect(colors.flat()).toEqual(
    [RED, GREEN, BLUE, YELLOW].flat().map((value) => expect.closeTo(value, -0.7)),
  );
});
