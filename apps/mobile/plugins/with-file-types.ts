import type { ConfigPlugin } from 'expo/config-plugins';

interface FileType {
  name: string;
  extension: string;
  /** The type's own first, then the others that Android's file providers report for it. */
  mimes: string[];
  uti: string;
  /** Absent for a type that iOS declares itself. */
  parentUti?: string;
}

const OWN_UTI = 'org.offlinemapper.mappack';

const FILE_TYPES: FileType[] = [
  {
    name: 'MBTiles map',
    extension: 'mbtiles',
    mimes: ['application/vnd.mapbox-mbtiles', 'application/vnd.sqlite3', 'application/x-sqlite3'],
    uti: 'com.mapbox.mbtiles',
    parentUti: 'public.data',
  },
  {
    name: 'Map package',
    extension: 'mappack',
    mimes: ['application/x-mappack'],
    uti: OWN_UTI,
    parentUti: 'public.data',
  },
  {
    name: 'GeoPackage',
    extension: 'gpkg',
    mimes: ['application/geopackage+sqlite3'],
    uti: 'org.opengeospatial.geopackage',
    parentUti: 'public.data',
  },
  {
    name: 'GPX',
    extension: 'gpx',
    mimes: ['application/gpx+xml', 'application/gpx', 'application/xml', 'text/xml'],
    uti: 'com.topografix.gpx',
    parentUti: 'public.xml',
  },
  {
    name: 'KML',
    extension: 'kml',
    mimes: ['application/vnd.google-earth.kml+xml'],
    uti: 'com.google.earth.kml',
    parentUti: 'public.xml',
  },
  {
    name: 'KMZ',
    extension: 'kmz',
    mimes: ['application/vnd.google-earth.kmz'],
    uti: 'com.google.earth.kmz',
    parentUti: 'public.data',
  },
  {
    name: 'Zipped Shapefile',
    extension: 'zip',
    mimes: ['application/zip', 'application/x-zip-compressed'],
    uti: 'public.zip-archive',
  },
  {
    name: 'GeoJSON',
    extension: 'geojson',
    mimes: ['application/geo+json', 'application/json'],
    uti: 'public.geojson',
    parentUti: 'public.json',
  },
  {
    name: 'CSV',
    extension: 'csv',
    mimes: ['text/csv', 'text/comma-separated-values'],
    uti: 'public.comma-separated-values-text',
  },
];

/**
 * A content URI often has no extension, so Android matches by type alone, and a provider reports
 * this type for every extension that it does not know.
 */
const UNKNOWN_MIME = 'application/octet-stream';

const INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: [
    { scheme: 'content' },
    ...[...FILE_TYPES.flatMap(({ mimes }) => mimes), UNKNOWN_MIME].map((mimeType) => ({
      mimeType,
    })),
  ],
};

function declareType({ name, extension, mimes, uti, parentUti }: FileType): object {
  return {
    UTTypeIdentifier: uti,
    UTTypeDescription: name,
    UTTypeConformsTo: [parentUti],
    UTTypeTagSpecification: {
      'public.filename-extension': [extension],
      'public.mime-type': mimes.slice(0, 1),
    },
  };
}

const INFO_PLIST = {
  // iOS then hands over a copy in Documents/Inbox, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: FILE_TYPES.map(({ name, uti }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: uti === OWN_UTI ? 'Owner' : 'Alternate',
    LSItemContentTypes: [uti],
  })),
  UTExportedTypeDeclarations: FILE_TYPES.filter(({ uti }) => uti === OWN_UTI).map(declareType),
  UTImportedTypeDeclarations: FILE_TYPES.filter(
    ({ uti, parentUti }) => uti !== OWN_UTI && parentUti,
  ).map(declareType),
};

/** Offers the app in other apps' "Open with" for maps and for every format that it imports. */
const withFileTypes: ConfigPlugin = (config) => ({
  ...config,
  android: {
    ...config.android,
    intentFilters: [...(config.android?.intentFilters ?? []), INTENT_FILTER],
  },
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST } },
});

// Expo loads a plugin by its default export.
export default withFileTypes;
