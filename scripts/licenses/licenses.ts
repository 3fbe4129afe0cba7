/** An entry of `apps/mobile/assets/licenses.json`. */
export interface LicenseEntry {
  /** One name, or the names of all that have this same text, joined by `NAME_SEPARATOR`. */
  name: string;
  license: string;
  text: string;
}

export interface BundledPackage {
  name: string;
  /** From the repository's root. */
  directory: string;
}

export const LICENSES_PATH = 'apps/mobile/assets/licenses.json';

const NAME_SEPARATOR = ', ';

/** The last `node_modules` segment of a path names the package that holds the file. */
const PACKAGE_PATH_PATTERN = /^\/?(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//;

/** Returns each installed package that has a module among a source map's `sources`. */
export function findBundledPackages(sourcePaths: readonly string[]): BundledPackage[] {
  const packagesByDirectory = new Map<string, BundledPackage>();
  for (const sourcePath of sourcePaths) {
    const [, directory, name] = PACKAGE_PATH_PATTERN.exec(sourcePath) ?? [];
    if (directory && name) packagesByDirectory.set(directory, { name, directory });
  }
  return [...packagesByDirectory.values()].toSorted((a, b) => a.name.localeCompare(b.name, 'en'));
}

/** Joins the lines of each paragraph, so that the text wraps to a phone's width. */
export function unwrapText(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replaceAll(/\s+/g, ' '))
    .join('\n\n');
}

/** Unwraps the texts, and merges the entries whose licence and text are then identical. */
export function mergeEntries(entries: readonly LicenseEntry[]): LicenseEntry[] {
  const mergedEntries = new Map<string, LicenseEntry>();
  for (const { name, license, text: wrappedText } of entries) {
    const text = unwrapText(wrappedText);
    const key = `${license}\n${text}`;
    const names = new Set(mergedEntries.get(key)?.name.split(NAME_SEPARATOR)).add(name);
    mergedEntries.set(key, { name: [...names].join(NAME_SEPARATOR), license, text });
  }
  return [...mergedEntries.values()];
}

export function checkLicenses(
  sourcePaths: readonly string[],
  entries: readonly LicenseEntry[],
): string[] {
  const listedNames = new Set(entries.flatMap(({ name }) => name.split(NAME_SEPARATOR)));
  return findBundledPackages(sourcePaths)
    .filter(({ name }) => !listedNames.has(name))
    .map(({ name }) => `${LICENSES_PATH} lacks ${name}; run "npm run generate:licenses"`);
}
