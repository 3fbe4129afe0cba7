import { type } from 'arktype';
import type { Bounds, GeometryType } from '../../geo/types.ts';
import type { SqlExecutor } from '../../io/sqlite.ts';
import { createCorruptFileError } from '../../model/errors.ts';
import type { DataFieldType } from '../dataset.ts';

export interface PackageField {
  id: string;
  label: string;
  type: DataFieldType;
}

export interface PackageLayer {
  key: number;
  id: string;
  name: string;
  geometryType: GeometryType;
  /** `#RRGGBB`. */
  color: string;
  fields: PackageField[];
  titleFieldId: string | null;
  featureCount: number;
  lengthM: number;
  areaM2: number;
  /** Null for a layer without features. */
  bounds: Bounds | null;
}

/** A field id becomes part of search tokens and JSON paths. */
const FIELD_ID_PATTERN = /^[a-z\d]+$/;

const layerSchema = type({
  key: 'number.integer',
  id: 'string.uuid',
  name: 'string > 0',
  geometryType: "'point' | 'line' | 'polygon'",
  color: /^#[\dA-Fa-f]{6}$/,
  fields: type('string.json.parse').to(
    type({
      id: FIELD_ID_PATTERN,
      label: 'string',
      type: "'text' | 'number' | 'date' | 'dateTime'",
    }).array(),
  ),
  titleFieldId: type(FIELD_ID_PATTERN).or('null'),
  featureCount: 'number.integer >= 0',
  lengthM: 'number',
  areaM2: 'number',
  bounds: type('string.json.parse').to(type(['number', 'number', 'number', 'number']).or('null')),
});

/** Returns the vector layers from the top down. Throws `corruptFile` for an invalid row. */
export async function readPackageLayers(sql: SqlExecutor): Promise<PackageLayer[]> {
  const rows = await sql.query<object>(
    `SELECT key, id, name, geometry_type AS geometryType, color, fields,
       title_field_id AS titleFieldId, feature_count AS featureCount, length_m AS lengthM,
       area_m2 AS areaM2, bounds
     FROM layers ORDER BY key`,
  );
  return rows.map((row) => {
    const layer = layerSchema({ ...row });
    if (layer instanceof type.errors) throw createCorruptFileError(`layers: ${layer.summary}`);
    return layer;
  });
}
