import sharp from 'sharp';
import { drawImage } from '../../../testing/imagery-fixtures.ts';
import { encodeTiles } from './encode.ts';
import { MAX_BATCH_QUALITY } from './jpeg.ts';

const drawGradient = (seed) =>
  drawImage(256, 256, (x, y) => [x, y, (seed * 90 + x * y) % 256, 255]);
const decode = (data) => sharp(Buffer.from(data)).raw().toBuffer();

test.each([
  [1, 80],
  [17, 30],
  [3, MAX_BATCH_QUALITY],
  [3, MAX_BATCH_QUALITY + 1],
])('%i tiles at quality %i decode as if each were encoded alone', async (tileCount, quality) => {
  const tiles = [];
  const expected = [];
  for (let x = 0; x < tileCount; x++) {
    const pixels = new Int32Array(new Uint8Array(await drawGradient(x).raw().toBuffer()).buffer);
    tiles.push({ zoom: 2, x, y: 0, pixels, isPhotographic: true });
    expected.push(await decode(await drawGradient(x).removeAlpha().jpeg({ quality }).toBuffer()));
  }

  const encodedTiles = await encodeTiles(tiles, {
    minZoom: 2,
    maxZoom: 2,
    tileFormat: 'jpeg',
    quality,
  });

  const decodedTiles = await Promise.all(encodedTiles.map(({ data }) => decode(data)));
  expect(decodedTiles.map((bytes, index) => bytes.equals(expected[index]))).toEqual(
    Array(tileCount).fill(true),
  );
});
