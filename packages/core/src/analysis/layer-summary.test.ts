import { createPoleProject } from '../../testing/analysis.ts';
import { summarizeChoices, summarizeLayer } from './layer-summary.ts';

test('gives the progress and the range of each number field', async () => {
  const { storage, layerId, height } = await createPoleProject();

  expect(await summarizeLayer(storage, layerId)).toMatchObject({
    featureCount: 4,
    completeCount: 3,
    numbers: [{ field: height, valueCount: 3, min: 9, mean: 11, max: 12.5 }],
  });
});

test('counts the features of each choice, and those without one', async () => {
  const { storage, layerId, material } = await createPoleProject();

  const totals = await summarizeChoices(storage, layerId, material);

  expect(totals.map(({ choice, featureCount }) => [choice?.label, featureCount])).toEqual([
    ['Wood', 2],
    ['Steel', 1],
    ['Concrete', 0],
    [undefined, 1],
  ]);
});
