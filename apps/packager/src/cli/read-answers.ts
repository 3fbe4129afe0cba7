import { resolveCrs } from '@offline-mapper/core/geo/crs/crs.ts';
import type {
  CoordinateColumns,
  ReadAnswers,
} from '@offline-mapper/core/formats/reading/questions.ts';
import { UsageError } from './context.ts';
import { DATE_ORDERS, DECIMAL_SEPARATORS, type ReadOptions } from './read-options.ts';

function toCoordinateColumns({
  xColumn,
  yColumn,
  wktColumn,
}: ReadOptions): CoordinateColumns | undefined {
  if (wktColumn !== undefined) return { wkt: wktColumn };
  if (xColumn !== undefined && yColumn !== undefined) return { x: xColumn, y: yColumn };
  if (xColumn === undefined && yColumn === undefined) return undefined;
  throw new UsageError('Give both --x-column and --y-column.');
}

export function toReadAnswers(options: ReadOptions): ReadAnswers {
  const { sourceCrs, encoding, dateOrder, decimalSeparator } = options;
  if (sourceCrs !== undefined && 'problem' in resolveCrs(sourceCrs)) {
    throw new UsageError(
      `--source-crs ${sourceCrs} is not a coordinate system with a known datum.`,
    );
  }
  return {
    sourceCrs,
    encoding,
    coordinateColumns: toCoordinateColumns(options),
    dateOrder: dateOrder && DATE_ORDERS[dateOrder],
    decimalSeparator: decimalSeparator && DECIMAL_SEPARATORS[decimalSeparator],
  };
}
