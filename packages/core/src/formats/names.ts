import { truncateUtf8 } from './values.ts';

/** Leaves room for an extension within the 255 bytes that file systems allow. */
const MAX_FILE_STEM_BYTES = 120;

const RESERVED_WINDOWS_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Separators, wildcards, controls, direction overrides, and what ends or escapes a URL's path. */
const UNSAFE_FILE_CHARACTERS = /[/\\:*?"<>|#%\s\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu;

/** Returns a file name without extension that is valid on Android, iOS, macOS and Windows. */
export function toFileStem(name: string, fallback: string): string {
  const cleanName = name.replace(UNSAFE_FILE_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const stem = truncateUtf8(cleanName, MAX_FILE_STEM_BYTES).replace(/[. ]+$/, '') || fallback;
  return RESERVED_WINDOWS_NAME.test(stem) ? `_${stem}` : stem;
}

/**
 * Returns a function that cuts a name to `maxBytes` and appends `_2`, `_3`, … until it differs,
 * ignoring case, from `reservedNames` and from every name that the function returned before.
 */
export function createNameAllocator(
  reservedNames: readonly string[] = [],
  maxBytes = Infinity,
): (name: string) => string {
  const usedNames = new Set(reservedNames.map((name) => name.toLowerCase()));
  // Counting from 2 each time would take n² steps for a name that repeats n times.
  const nextNumbers = new Map<string, number>();
  return (name) => {
    let uniqueName = truncateUtf8(name, maxBytes);
    let number = nextNumbers.get(name) ?? 2;
    while (usedNames.has(uniqueName.toLowerCase())) {
      const suffix = `_${number++}`;
      uniqueName = truncateUtf8(name, maxBytes - suffix.length) + suffix;
    }
    nextNumbers.set(name, number);
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  };
}
