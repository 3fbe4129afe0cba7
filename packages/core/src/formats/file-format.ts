export type FileFormat = 'geopackage' | 'gpx' | 'kml' | 'kmz' | 'shapefile' | 'geojson' | 'csv';

export interface FileFormatDetails {
  /** Without the dot. */
  extension: string;
  mime: string;
  hasAttachments: boolean;
}

export const FILE_FORMATS: Record<FileFormat, FileFormatDetails> = {
  geopackage: { extension: 'gpkg', mime: 'application/geopackage+sqlite3', hasAttachments: true },
  gpx: { extension: 'gpx', mime: 'application/gpx+xml', hasAttachments: false },
  kml: { extension: 'kml', mime: 'application/vnd.google-earth.kml+xml', hasAttachments: false },
  kmz: { extension: 'kmz', mime: 'application/vnd.google-earth.kmz', hasAttachments: true },
  shapefile: { extension: 'zip', mime: 'application/zip', hasAttachments: false },
  geojson: { extension: 'geojson', mime: 'application/geo+json', hasAttachments: false },
  csv: { extension: 'csv', mime: 'text/csv', hasAttachments: false },
};
