export type FileFormat = 'geopackage' | 'gpx' | 'kml' | 'kmz' | 'shapefile' | 'geojson' | 'csv';

export interface FileFormatDetails {
  /** Without the dot. */
  extension: string;
  mime: string;
  hasPolygons: boolean;
  hasAttachments: boolean;
  /** Whether each point of a track keeps its time and accuracy. */
  hasTrackTimes: boolean;
}

export const FILE_FORMATS: Record<FileFormat, FileFormatDetails> = {
  geopackage: {
    extension: 'gpkg',
    mime: 'application/geopackage+sqlite3',
    hasPolygons: true,
    hasAttachments: true,
    hasTrackTimes: true,
  },
  gpx: {
    extension: 'gpx',
    mime: 'application/gpx+xml',
    hasPolygons: false,
    hasAttachments: false,
    hasTrackTimes: true,
  },
  kml: {
    extension: 'kml',
    mime: 'application/vnd.google-earth.kml+xml',
    hasPolygons: true,
    hasAttachments: false,
    hasTrackTimes: false,
  },
  kmz: {
    extension: 'kmz',
    mime: 'application/vnd.google-earth.kmz',
    hasPolygons: true,
    hasAttachments: true,
    hasTrackTimes: false,
  },
  shapefile: {
    extension: 'zip',
    mime: 'application/zip',
    hasPolygons: true,
    hasAttachments: false,
    hasTrackTimes: false,
  },
  geojson: {
    extension: 'geojson',
    mime: 'application/geo+json',
    hasPolygons: true,
    hasAttachments: false,
    hasTrackTimes: false,
  },
  csv: {
    extension: 'csv',
    mime: 'text/csv',
    hasPolygons: true,
    hasAttachments: false,
    hasTrackTimes: true,
  },
};
