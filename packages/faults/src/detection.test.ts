// Shows that the checks fail for operations with known defects.
import { createQuickPoint } from '@offline-mapper/core/collection/quick-point.ts';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { assertRelaunch, recordBaseline, withDevice } from './baseline.ts';
import { addCameraPoint, createFix, createSurvey, openSurvey } from './operations/survey.ts';
import { checkWriteFailure, FAULTS } from './write-failure.ts';

const [FULL_DISK] = FAULTS;

async function addPoint(device) {
  const { storage, layer } = await openSurvey(device);
  await createQuickPoint(storage, layer.id, createFix(device, 0));
}

function recordStep(run, prepare = createSurvey) {
  const createSteps = (device) => [{ name: 'step', run: () => run(device) }];
  const operation = { name: 'defective', prepare, createSteps, expectedCounts: {} };
  return recordBaseline(operation, createTemporaryDirectory());
}

function failLastWrite(baseline) {
  return checkWriteFailure(baseline, FULL_DISK, baseline.writeCount - 1);
}

test('detects a step that is half applied', async () => {
  const baseline = await recordStep((device) => addPoint(device).then(() => addPoint(device)));

  await expect(failLastWrite(baseline)).rejects.toThrow('content after relaunch');
});

test('detects a false success', async () => {
  const baseline = await recordStep((device) => addPoint(device).catch(() => undefined));

  await expect(failLastWrite(baseline)).rejects.toThrow('expected 1');
});

test('detects a failure that has no message for users', async () => {
  const baseline = await recordStep((device) =>
    addPoint(device).catch(() => Promise.reject(new Error('unknown'))),
  );

  await expect(failLastWrite(baseline)).rejects.toThrow('failed as undefined');
});

test('detects a lost step', async () => {
  const baseline = await recordStep(addPoint);

  await expect(assertRelaunch(baseline, baseline.templateDirectory, [1])).rejects.toThrow(
    'content after relaunch',
  );
});

test('detects a row whose file is missing', async () => {
  const baseline = await recordStep(addPoint, (device) =>
    createSurvey(device).then(() => addCameraPoint(device, 0)),
  );
  await withDevice(baseline.templateDirectory, {}, ({ platform: { fileSystem } }) =>
    fileSystem.delete(`${fileSystem.documentDirectory}/attachments`),
  );

  await expect(assertRelaunch(baseline, baseline.templateDirectory, [0])).rejects.toThrow(
    'attachments/',
  );
});
