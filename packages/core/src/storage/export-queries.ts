import type { Storage } from './context.ts';
import { FEATURES_WITH_LAYERS } from './feature-rows.ts';
import { IS_LIVE_MULTI_GEOMETRY, IS_LIVE_WITH_AUTHOR } from './schema/features.ts';
import { queryJson, queryOne } from './sql.ts';

const IN_LAYERS = `layers.id IN (SELECT value FROM json_each(?1)) AND features.deleted_at_ms IS NULL`;

/** Takes a JSON array of ids, or JSON null for every feature. */
const IN_FEATURES = `(?2 = 'null' OR features.id IN (SELECT value FROM json_each(?2)))`;

/** Returns the ascending keys of the layer's features. Those of deleted ones are among them. */
export function listLayerKeys(storage: Storage, layerId: string): Promise<number[]> {
  const statement = `
    SELECT json_group_array(key) AS json FROM (
      SELECT key FROM features WHERE layer_key = (SELECT key FROM layers WHERE id = ?) ORDER BY key)`;
  return storage.database.read((sql) => queryJson(sql, statement, [layerId]));
}

export interface AttachmentTotals {
  count: number;
  sizeBytes: number;
}

export function sumAttachments(
  storage: Storage,
  layerIds: readonly string[],
  featureIds: readonly string[] | null = null,
): Promise<AttachmentTotals> {
  // CROSS JOIN makes SQLite walk the attachments, which are few, rather than the features.
  const statement = `
    SELECT count(*) AS count, total(size_bytes) AS sizeBytes
    FROM attachments
    CROSS JOIN features ON features.id = attachments.feature_id
    CROSS JOIN layers ON layers.key = features.layer_key
    WHERE ${IN_LAYERS} AND ${IN_FEATURES} AND attachments.deleted_at_ms IS NULL`;
  const parameters = [JSON.stringify(layerIds), JSON.stringify(featureIds)];
  return storage.database.read((sql) => queryOne(sql, statement, parameters));
}

/** What decides a layer's columns, besides its definition. */
export interface LayerTraits {
  hasMultiGeometry: boolean;
  hasAuthors: boolean;
}

export async function getLayerTraits(storage: Storage, layerId: string): Promise<LayerTraits> {
  const buildCheck = (condition: string): string =>
    `EXISTS (SELECT 1 FROM features WHERE layer_key = layers.key AND ${condition})`;
  const statement = `
    SELECT ${buildCheck(IS_LIVE_MULTI_GEOMETRY)} AS multi, ${buildCheck(IS_LIVE_WITH_AUTHOR)} AS authors
    FROM layers WHERE id = ?`;
  const { multi, authors } = await storage.database.read((sql) =>
    queryOne<{ multi: number; authors: number }>(sql, statement, [layerId]),
  );
  return { hasMultiGeometry: multi === 1, hasAuthors: authors === 1 };
}

/** Counts the values that have more than `maxBytes` of UTF-8, for each field with such a value. */
export function countLongValues(
  storage: Storage,
  layerId: string,
  maxBytes: number,
  featureIds: readonly string[] | null = null,
): Promise<{ fieldId: string; count: number }[]> {
  // The first test of length skips most rows without parsing their JSON.
  const statement = `
    SELECT attribute.key AS fieldId, count(*) AS count
    FROM ${FEATURES_WITH_LAYERS}, json_each(attributes) AS attribute
    WHERE ${IN_LAYERS} AND ${IN_FEATURES}
      AND octet_length(attributes) > ?3 AND octet_length(attribute.value) > ?3
    GROUP BY attribute.key`;
  return storage.database.read((sql) =>
    sql.query(statement, [JSON.stringify([layerId]), JSON.stringify(featureIds), maxBytes]),
  );
}

/** Counts the vertices of the layers' features, and those among them that have an altitude. */
export function countAltitudes(
  storage: Storage,
  layerIds: readonly string[],
  featureIds: readonly string[] | null = null,
): Promise<{ vertexCount: number; altitudeCount: number }> {
  // A geometry's JSON has one comma for each coordinate: one after its type, and one between each two.
  const statement = `
    SELECT total(vertex_count) AS vertexCount,
      total(length(geometry) - length(replace(geometry, ',', '')) - 2 * vertex_count) AS altitudeCount
    FROM ${FEATURES_WITH_LAYERS} WHERE ${IN_LAYERS} AND ${IN_FEATURES}`;
  const parameters = [JSON.stringify(layerIds), JSON.stringify(featureIds)];
  return storage.database.read((sql) => queryOne(sql, statement, parameters));
}
