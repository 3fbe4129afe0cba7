import { createPoint } from '../../../testing/factories.ts';
import { createTestPlatform } from '../../../testing/platform.ts';
import { Collector } from './collector.ts';
import { Spool } from './spool.ts';

test('stops between two steps of a shape when it is cancelled', async () => {
  const { sqlite, fileSystem } = createTestPlatform();
  const spool = await Spool.create(sqlite, `${fileSystem.cacheDirectory}/spool`);
  const controller = new AbortController();
  const collector = new Collector(spool, {}, { signal: controller.signal });
  function* readGeometry() {
    controller.abort();
    yield;
    return createPoint();
  }
  const table = collector.createTable({ name: 'Wells', crs: 'EPSG:4326', isCrsAssumed: false });
  collector.addRecord(table, { geometry: readGeometry, values: [] });

  await expect(collector.flush(1)).rejects.toMatchObject({ failure: { code: 'cancelled' } });
});
