/** Before this, start-up costs dominate the rate. */
const MIN_ELAPSED_MS = 1500;
const MIN_FRACTION = 0.01;

/** Returns text such as "about 3 min left", or null while it is too early to tell. */
export function describeRemainingTime(elapsedMs: number, fraction: number): string | null {
  if (elapsedMs < MIN_ELAPSED_MS || fraction < MIN_FRACTION) return null;
  const remainingS = Math.max(1, Math.round((elapsedMs * (1 - fraction)) / fraction / 1000));
  if (remainingS < 60) return `about ${remainingS} s left`;
  const remainingMin = Math.round(remainingS / 60);
  if (remainingMin < 60) return `about ${remainingMin} min left`;
  return `about ${Math.floor(remainingMin / 60)} h ${remainingMin % 60} min left`;
}
