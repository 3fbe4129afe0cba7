import { getNames, type Manifest } from './android.ts';
import type { InfoPlist } from './ios.ts';

/** What Android's providers report for the app's files. Unknown extensions get the first. */
export const REQUIRED_MIMES = [
  'application/octet-stream',
  'application/geo+json',
  'application/geopackage+sqlite3',
  'application/gpx+xml',
  'application/vnd.google-earth.kml+xml',
  'application/vnd.google-earth.kmz',
  'application/zip',
  'text/comma-separated-values',
  'text/csv',
];

export const REQUIRED_EXTENSIONS = [
  'csv',
  'geojson',
  'gpkg',
  'gpx',
  'kml',
  'kmz',
  'mappack',
  'mbtiles',
  'zip',
];

interface TypeDeclaration {
  UTTypeIdentifier: string;
  UTTypeTagSpecification: { 'public.filename-extension': string[] };
}

interface DocumentKeys {
  CFBundleDocumentTypes?: { LSItemContentTypes: string[] }[];
  UTExportedTypeDeclarations?: TypeDeclaration[];
  UTImportedTypeDeclarations?: TypeDeclaration[];
}

const SYSTEM_UTIS_BY_EXTENSION: Record<string, string> = {
  csv: 'public.comma-separated-values-text',
  zip: 'public.zip-archive',
};

export function checkIntentFilters(appManifest: Manifest): string[] {
  const acceptedMimes = (appManifest.application?.[0]?.activity ?? [])
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .filter(
      ({ action = [], category = [], data = [] }) =>
        getNames(action).has('android.intent.action.VIEW') &&
        getNames(category).has('android.intent.category.DEFAULT') &&
        data.some(({ $ }) => $?.['android:scheme'] === 'content'),
    )
    .flatMap(({ data = [] }) => data.map(({ $ }) => $?.['android:mimeType']));
  return REQUIRED_MIMES.filter((mime) => !acceptedMimes.includes(mime)).map(
    (mime) => `Android manifest lacks a VIEW intent filter for content of type ${mime}`,
  );
}

export function checkDocumentTypes(infoPlist: InfoPlist): string[] {
  const {
    CFBundleDocumentTypes: documentTypes = [],
    UTExportedTypeDeclarations: exportedTypes = [],
    UTImportedTypeDeclarations: importedTypes = [],
  } = infoPlist as DocumentKeys;
  const findUti = (extension: string): string | undefined =>
    [...exportedTypes, ...importedTypes].find(({ UTTypeTagSpecification: tags }) =>
      tags['public.filename-extension'].includes(extension),
    )?.UTTypeIdentifier ?? SYSTEM_UTIS_BY_EXTENSION[extension];
  const acceptedUtis = new Set<string | undefined>(
    documentTypes.flatMap((type) => type.LSItemContentTypes),
  );

  const problems = REQUIRED_EXTENSIONS.filter(
    (extension) => !acceptedUtis.has(findUti(extension)),
  ).map((extension) => `Info.plist lacks a document type for .${extension}`);
  // The app would otherwise receive URLs that it can read only with security-scoped access.
  if (infoPlist.LSSupportsOpeningDocumentsInPlace !== false) {
    problems.push('LSSupportsOpeningDocumentsInPlace must be false');
  }
  return problems;
}
