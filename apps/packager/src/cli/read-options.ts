import { Option, type Command } from 'commander';

export const DATE_ORDERS = { 'day-first': 'dayFirst', 'month-first': 'monthFirst' } as const;
export const DECIMAL_SEPARATORS = { point: '.', comma: ',' } as const;

export interface ReadOptions {
  sourceCrs?: string;
  encoding?: string;
  xColumn?: string;
  yColumn?: string;
  wktColumn?: string;
  dateOrder?: keyof typeof DATE_ORDERS;
  decimalSeparator?: keyof typeof DECIMAL_SEPARATORS;
}

/** Adds an option for each question that the phone asks about an ambiguous file. */
export function addReadOptions(command: Command): Command {
  return command
    .option('--source-crs <crs>', 'EPSG code or WKT, for data without a usable coordinate system')
    .option('--encoding <name>', 'text encoding, such as windows-1252')
    .option('--x-column <name>', 'CSV column with the longitude or easting')
    .option('--y-column <name>', 'CSV column with the latitude or northing')
    .addOption(
      new Option('--wkt-column <name>', 'CSV column with WKT').conflicts(['xColumn', 'yColumn']),
    )
    .addOption(
      new Option('--date-order <order>', 'how to read 01/02/2024').choices(
        Object.keys(DATE_ORDERS),
      ),
    )
    .addOption(
      new Option('--decimal-separator <mark>', 'how to read 1.500').choices(
        Object.keys(DECIMAL_SEPARATORS),
      ),
    );
}
