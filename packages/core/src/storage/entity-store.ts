import { createStore, type Store } from 'tinybase';
import { serializeGeometry } from '../geo/geometry-json.ts';
import type { Geometry } from '../geo/types.ts';
import type { BaseMap } from '../model/base-map.ts';
import type { Bookmark } from '../model/bookmark.ts';
import type { Feature } from '../model/feature.ts';
import type { Layer } from '../model/layer.ts';
import type { Mark, MarkLayer } from '../model/mark.ts';
import type { Project } from '../model/project.ts';
import type { Track } from '../model/track.ts';

/** The TinyBase tables that screens subscribe to. They mirror committed rows that are not deleted. */
export interface EntityTables {
  maps: BaseMap;
  projects: Project;
  layers: Layer;
  tracks: Track;
  marks: Mark;
  /** Only for projects whose marks were hidden at some time. */
  mark_layers: MarkLayer;
  bookmarks: Bookmark;
  /** Only the features that are open in a card, a form or navigation. */
  features: Feature;
}

export type EntityTable = keyof EntityTables;

/**
 * The cell of each row that holds the whole entity. As a cell of its own, user text that
 * starts with U+FFFD would be dropped, because TinyBase reserves that prefix.
 */
const ENTITY_CELL = 'entity';

/**
 * A feature's geometry is left out of its entity cell, which TinyBase serializes on each write and
 * parses on each read. This cell holds its text, so that a change reaches the row's listeners.
 */
const GEOMETRY_CELL = 'geometry';

export type EntityStore = Store;

/** The parsed geometry of each row of `features`. It keeps its identity until its text changes. */
const geometriesByStore = new WeakMap<EntityStore, Map<string, Geometry>>();

export function createEntityStore(): EntityStore {
  const store = createStore();
  const geometries = new Map<string, Geometry>();
  geometriesByStore.set(store, geometries);
  store.addHasRowListener('features', null, (_store, _table, id, hasRow) => {
    if (!hasRow) geometries.delete(id);
  });
  return store;
}

function setFeature(store: EntityStore, { geometry, ...description }: Feature): void {
  const { id } = description;
  const json = serializeGeometry(geometry);
  store.setCell('features', id, ENTITY_CELL, description);
  if (store.getCell('features', id, GEOMETRY_CELL) === json) return;
  geometriesByStore.get(store)?.set(id, geometry);
  store.setCell('features', id, GEOMETRY_CELL, json);
}

export function setEntities<Table extends EntityTable>(
  store: EntityStore,
  table: Table,
  entities: readonly EntityTables[Table][],
): void {
  store.transaction(() => {
    for (const entity of entities) {
      if (table === 'features') setFeature(store, entity as Feature);
      else store.setCell(table, entity.id, ENTITY_CELL, { ...entity });
    }
  });
}

export function getEntity<Table extends EntityTable>(
  store: EntityStore,
  table: Table,
  id: string,
): EntityTables[Table] | undefined {
  const entity = store.getCell(table, id, ENTITY_CELL) as EntityTables[Table] | undefined;
  if (entity === undefined || table !== 'features') return entity;
  return { ...entity, geometry: geometriesByStore.get(store)?.get(id) };
}

export function listEntities<Table extends EntityTable>(
  store: EntityStore,
  table: Table,
): EntityTables[Table][] {
  return store.getRowIds(table).flatMap((id) => getEntity(store, table, id) ?? []);
}
