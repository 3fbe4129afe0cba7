import { createDataTrack, writeTestFile } from '../../../testing/datasets.ts';
import { loadContent } from '../../../testing/imports.ts';

test('keeps a track point in the current segment when its number is too large', async () => {
  const { bytes } = await writeTestFile('csv', { tracks: [createDataTrack()] });
  // The cells are the track's name, its number and the segment's number.
  const content = bytes.toString().replaceAll(/(Morning"?,1),2,/g, '$1,1e300,');

  const { tracks } = await loadContent(content);

  expect(tracks[0].points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 0, 0]);
});
