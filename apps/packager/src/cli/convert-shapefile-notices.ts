import type { Dataset } from '@offline-mapper/core/formats/dataset.ts';
import {
  createDbfColumns,
  MAX_TEXT_BYTES,
} from '@offline-mapper/core/formats/shapefile/dbf-writer.ts';
import {
  listShapefileSets,
  type ShapefileSet,
} from '@offline-mapper/core/formats/shapefile/sets.ts';
import { hasAltitude } from '@offline-mapper/core/formats/shapes.ts';
import { toTableDataset } from '@offline-mapper/core/formats/tables.ts';
import { formatCount } from '../messages.ts';

function listFieldNotices({ table }: ShapefileSet): string[] {
  const dbfColumns = createDbfColumns(table.columns);
  return table.columns.flatMap((column, index) => {
    const dbfName = dbfColumns[index]?.name;
    if (dbfName === undefined)
      return `Left out the field "${column.name}": a Shapefile has no room for it.`;
    const isRenamed = dbfName !== column.name && table.fields.includes(column);
    return isRenamed ? `Renamed the field "${column.name}" to "${dbfName}".` : [];
  });
}

async function listValueNotices({ table }: ShapefileSet): Promise<string[]> {
  let longTextCount = 0;
  let flatCount = 0;
  let hasZ = false;
  for await (const { geometries, columns } of table.readBatches()) {
    const zCount = geometries.filter(hasAltitude).length;
    hasZ ||= zCount > 0;
    flatCount += geometries.length - zCount;
    for (const column of columns) {
      longTextCount += column.filter(
        (value) => typeof value === 'string' && Buffer.byteLength(value) > MAX_TEXT_BYTES,
      ).length;
    }
  }
  const notices: string[] = [];
  if (longTextCount > 0)
    notices.push(`Cut ${formatCount(longTextCount, 'value')} to ${MAX_TEXT_BYTES} bytes.`);
  if (hasZ && flatCount > 0) {
    notices.push(
      `Gave ${formatCount(flatCount, 'feature')} the altitude 0: a Shapefile has one for all or none.`,
    );
  }
  return notices;
}

/** Returns what a Shapefile changes in the dataset, which this reads once. */
export async function listShapefileNotices(dataset: Dataset): Promise<string[]> {
  const notices: string[] = [];
  for (const set of listShapefileSets(toTableDataset(dataset))) {
    notices.push(...listFieldNotices(set), ...(await listValueNotices(set)));
  }
  return notices;
}
