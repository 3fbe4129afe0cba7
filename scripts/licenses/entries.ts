import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { BundledPackage, LicenseEntry } from './licenses.ts';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

/** Files whose text from `start` on is the standard wording, for a package that ships no file. */
const STANDARD_TEXTS = {
  MIT: { filePath: 'node_modules/react/LICENSE', start: 'Permission is hereby granted' },
  'Apache-2.0': {
    filePath: 'node_modules/newrelic-react-native-agent/LICENSE',
    start: 'Apache License',
  },
};

interface PackageManifest {
  license?: string;
  author?: string | { name: string };
}

function hasStandardText(license: string): license is keyof typeof STANDARD_TEXTS {
  return license in STANDARD_TEXTS;
}

function readStandardText(rootDirectory: string, license: keyof typeof STANDARD_TEXTS): string {
  const { filePath, start } = STANDARD_TEXTS[license];
  const text = readFileSync(path.join(rootDirectory, filePath), 'utf8');
  return text.slice(text.indexOf(start));
}

function readPackageEntry(
  rootDirectory: string,
  { name, directory }: BundledPackage,
): LicenseEntry {
  const packageDirectory = path.join(rootDirectory, directory);
  const readPackageFile = (fileName: string): string =>
    readFileSync(path.join(packageDirectory, fileName), 'utf8');
  const { license = 'See the text', author } = JSON.parse(
    readPackageFile('package.json'),
  ) as PackageManifest;

  const fileNames = readdirSync(packageDirectory).filter((fileName) =>
    LICENSE_FILE_PATTERN.test(fileName),
  );
  if (fileNames.length > 0)
    return { name, license, text: fileNames.toSorted().map(readPackageFile).join('\n\n') };

  if (!hasStandardText(license)) {
    throw new Error(`${name} has no licence file, and STANDARD_TEXTS lacks "${license}"`);
  }
  // An author in one string is "Name <address> (URL)".
  const authorName = typeof author === 'object' ? author.name : author?.replace(/\s*[<(].*/, '');
  const copyright = `Copyright (c) ${authorName || "the package's authors"}`;
  return { name, license, text: `${copyright}\n\n${readStandardText(rootDirectory, license)}` };
}

/** Returns the entries of the data, font and native libraries, and then those of `packages`. */
export function readEntries(
  rootDirectory: string,
  packages: readonly BundledPackage[],
): LicenseEntry[] {
  const readText = (filePath: string): string =>
    readFileSync(path.join(rootDirectory, filePath), 'utf8');
  return [
    {
      name: 'Natural Earth',
      license: 'Public domain',
      text: 'Made with Natural Earth, whose map data at naturalearthdata.com is in the public domain.',
    },
    { name: 'Inter', license: 'OFL-1.1', text: readText('apps/mobile/assets/Inter-OFL.txt') },
    {
      name: 'MapLibre Native',
      license: 'BSD-2-Clause',
      text: readText('scripts/licenses/maplibre-native-license.txt'),
    },
    {
      name: 'SQLite',
      license: 'Public domain',
      text: "SQLite's authors have dedicated it to the public domain.",
    },
    { name: 'OpenSSL', license: 'Apache-2.0', text: readStandardText(rootDirectory, 'Apache-2.0') },
    { name: 'Zip4j', license: 'Apache-2.0', text: readStandardText(rootDirectory, 'Apache-2.0') },
    {
      name: 'ZipArchive',
      license: 'MIT',
      text: `Copyright (c) ZipArchive, https://github.com/ZipArchive\n\n${readStandardText(rootDirectory, 'MIT')}`,
    },
    ...packages.map((bundledPackage) => readPackageEntry(rootDirectory, bundledPackage)),
  ];
}
