// Numbers follow the device's locale. A formatter is slow to create on Hermes, so each is reused.

const decimalFormats = new Map<number, Intl.NumberFormat>();
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });

export function formatNumber(value: number, fractionDigitCount = 0): string {
  let format = decimalFormats.get(fractionDigitCount);
  if (format === undefined) {
    format = new Intl.NumberFormat(undefined, {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
    decimalFormats.set(fractionDigitCount, format);
  }
  return format.format(value);
}

export function formatPercent(fraction: number): string {
  return percentFormat.format(fraction);
}

/** Returns "1 project" or "1,200 projects". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Uses decimal units, as the phone's own storage settings do. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 999_500) return `${formatNumber(Math.ceil(sizeBytes / 1e3))} kB`;
  if (sizeBytes < 999_500_000) {
    return `${formatNumber(sizeBytes / 1e6, sizeBytes < 1e8 ? 1 : 0)} MB`;
  }
  return `${formatNumber(sizeBytes / 1e9, 1)} GB`;
}
