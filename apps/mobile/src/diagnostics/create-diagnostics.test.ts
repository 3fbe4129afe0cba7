import { createFakeDiagnosticsService } from '@offline-mapper/core/testing/diagnostics.ts';
import { createTestStorage } from '@offline-mapper/core/testing/storage.ts';
import { createPersonalErrors, PERSONAL_DATA_PATTERN } from '../../testing/personal-data.ts';
import { createDiagnostics } from './create-diagnostics.ts';

async function setUp() {
  const { storage } = await createTestStorage();
  const services = { appVersion: '1.2.3', diagnostics: createFakeDiagnosticsService() };
  return { storage, services, diagnostics: createDiagnostics(services, storage) };
}

test('sends none of the personal data in errors', async () => {
  const { services, diagnostics } = await setUp();
  const errors = createPersonalErrors();

  errors.forEach(diagnostics.recordError);
  await diagnostics.waitUntilIdle();

  expect(services.diagnostics.sentEvents).toHaveLength(errors.length);
  expect(JSON.stringify(services.diagnostics.sentEvents)).not.toMatch(PERSONAL_DATA_PATTERN);
});

test('sends an unknown export format as "other"', async () => {
  const { services, diagnostics } = await setUp();

  diagnostics.recordExport({ format: 'Smith farm.gpkg', featureCount: 1 });
  await diagnostics.waitUntilIdle();

  expect(services.diagnostics.sentEvents).toMatchObject([{ format: 'other' }]);
});

test('starts the agent once when the UI is re-created', async () => {
  const { storage, services, diagnostics } = await setUp();

  await diagnostics.waitUntilIdle();
  await createDiagnostics(services, storage).waitUntilIdle();

  expect(services.diagnostics.startAgent).toHaveBeenCalledTimes(1);
});
