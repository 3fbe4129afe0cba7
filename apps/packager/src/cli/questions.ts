import type { ReadQuestion } from '@offline-mapper/core/formats/reading/questions.ts';

function describeCrsQuestion(question: Extract<ReadQuestion, { kind: 'sourceCrs' }>): string {
  const cause = {
    missing: 'The file does not say which coordinate system it uses.',
    unknownCrs: `The coordinate system "${question.crsName}" can't be used.`,
    unknownDatum: `The datum of the coordinate system "${question.crsName}" is not known.`,
  }[question.reason];
  const remedy = question.fitsWgs84
    ? 'Its coordinates fit longitude and latitude. If they are WGS84, add --source-crs EPSG:4326.'
    : 'Add --source-crs with its EPSG code, as in --source-crs EPSG:27700.';
  return `${cause} ${remedy}`;
}

/** Says what is ambiguous, and names the option that settles it. */
export function describeQuestion(question: ReadQuestion): string {
  switch (question.kind) {
    case 'sourceCrs':
      return describeCrsQuestion(question);
    case 'encoding':
      return [
        'The text is not in the expected encoding. Add the option that shows it correctly:',
        ...question.options.map(
          ({ encoding, sampleValues }) =>
            `  --encoding ${encoding.padEnd(14)}${sampleValues.join(', ')}`,
        ),
      ].join('\n');
    case 'coordinateColumns':
      return [
        'Name the coordinates with --x-column and --y-column, or with --wkt-column. The columns are:',
        ...question.columns.map(({ name, sampleValue }) => `  ${name}: ${sampleValue}`),
      ].join('\n');
    case 'dateOrder':
      return `"${question.sampleValue}" in the column "${question.columnName}" can be two dates. Add --date-order day-first or --date-order month-first.`;
    case 'decimalSeparator':
      return `"${question.sampleValue}" in the column "${question.columnName}" can be two numbers. Add --decimal-separator point or --decimal-separator comma.`;
  }
}
