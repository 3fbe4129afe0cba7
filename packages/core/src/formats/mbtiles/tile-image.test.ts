import { createPngTile } from '../../../testing/mbtiles.ts';
import { detectTileMime, readTileWidth } from './tile-image.ts';

// Images that are 300 pixels wide. ImageMagick wrote all but the PNG.
const IMAGES = [
  ['PNG', 'image/png', createPngTile({ size: 300 }).toString('base64')],
  [
    'baseline JPEG',
    'image/jpeg',
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIASwBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AAAAAAAAAAAAAD//Z',
  ],
  [
    'progressive JPEG',
    'image/jpeg',
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wgALCAAIASwBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQAAAAEAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAFD/2gAIAQEAAQUCG//EABQQAQAAAAAAAAAAAAAAAAAAAFD/2gAIAQEABj8CG//EABQQAQAAAAAAAAAAAAAAAAAAAFD/2gAIAQEAAT8hG//aAAgBAQAAABAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAFD/2gAIAQEAAT8QG//Z',
  ],
  [
    'lossy WebP',
    'image/webp',
    'UklGRlgAAABXRUJQVlA4IEwAAAAQBACdASosAQgAPtFor1KoJiQioagBABoJaQDSJoAADbPekgQIECA+AAD+6zb/9CbHtRX//Qk/+Js/4mz4NscDMh8syHyzIfLMh0gA',
  ],
  ['lossless WebP', 'image/webp', 'UklGRiIAAABXRUJQVlA4TBUAAAAvK8EBAAcQ/Y/+B4CE8H+9GNH/1AUA'],
  [
    'WebP with alpha',
    'image/webp',
    'UklGRnwAAABXRUJQVlA4WAoAAAAQAAAAKwEABwAAQUxQSAoAAAABB9C/iAhERP8DVlA4IEwAAAAQBACdASosAQgAPtFor1KoJiQioagBABoJaQDSJoAADbPekgQIECA+AAD+6zb/9CbHtRX//Qk/+Js/4mz4NscDMh8syHyzIfLMh0gA',
  ],
];

test.each(IMAGES)('detects a %s', (_description, mime, base64) => {
  const signature = Buffer.from(base64, 'base64').toString('hex', 0, 12).toUpperCase();

  expect(detectTileMime(signature)).toBe(mime);
});

test.each(IMAGES)('reads the width of a %s', (_description, mime, base64) => {
  expect(readTileWidth(Buffer.from(base64, 'base64'), mime)).toBe(300);
});
