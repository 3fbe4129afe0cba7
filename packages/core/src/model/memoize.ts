/** Enough for an alphabet or for the days of ten years. */
const MAX_CACHED_COUNT = 4000;

/** A longer text rarely repeats, and would stay in memory. */
const MAX_CACHED_LENGTH = 12;

/** Caches a pure function of short texts. A full cache starts again. */
export function memoizeByText<Result extends string | null>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (text.length > MAX_CACHED_LENGTH) return compute(text);
    let result = results.get(text);
    if (result !== undefined) return result;
    if (results.size === MAX_CACHED_COUNT) results.clear();
    result = compute(text);
    results.set(text, result);
    return result;
  };
}
