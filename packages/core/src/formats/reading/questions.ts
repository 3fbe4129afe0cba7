import type { CrsProblem } from '../../geo/crs/crs.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';
export type DecimalSeparator = '.' | ',';

/** Names from a `coordinateColumns` question. `x` is the longitude or easting. */
export type CoordinateColumns = { x: string; y: string } | { wkt: string };

/** Each member answers the question of the same `kind`. */
export interface ReadAnswers {
  /** A label of the WHATWG Encoding Standard. */
  encoding?: string;
  /** An EPSG code or WKT, for the layers that have no usable system of their own. */
  sourceCrs?: string;
  coordinateColumns?: CoordinateColumns;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

export interface EncodingOption {
  encoding: string;
  /** Values from the file as this encoding reads them. */
  sampleValues: string[];
}

export type ReadQuestion =
  | { kind: 'encoding'; options: EncodingOption[] }
  | {
      kind: 'sourceCrs';
      reason: 'missing' | CrsProblem;
      /** The system that the file or the previous answer names. */
      crsName: string | null;
      /** True when the coordinates fit longitude and latitude, so WGS84 may be offered. */
      fitsWgs84: boolean;
      /** One `[x, y]` as the file has it. */
      sampleCoordinates: number[];
    }
  | { kind: 'coordinateColumns'; columns: { name: string; sampleValue: string }[] }
  | { kind: 'dateOrder' | 'decimalSeparator'; columnName: string; sampleValue: string };

/** Ends a reader that cannot continue without an answer. `readDataset` returns the question. */
export class QuestionError extends Error {
  readonly question: ReadQuestion;

  constructor(question: ReadQuestion) {
    super(`answers.${question.kind} is required`);
    this.name = 'QuestionError';
    this.question = question;
  }
}
