import { createStore, type Store } from 'tinybase';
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
 * The one cell of each row, which holds the whole entity. As a cell of its own, user text that
 * starts with U+FFFD would be dropped, because TinyBase reserves that prefix.
 */
const ENTITY_CELL = 'entity';

export type EntityStore = Store;

export function createEntityStore(): EntityStore {
  return createStore();
}

export function setEntities<Table extends EntityTable>(
  store: EntityStore,
  table: Table,
  entities: readonly EntityTables[Table][],
): void {
  store.transaction(() => {
    for (const entity of entities) store.setCell(table, entity.id, ENTITY_CELL, { ...entity });
  });
}

export function getEntity<Table extends EntityTable>(
  store: EntityStore,
  table: Table,
  id: string,
): EntityTables[Table] | undefined {
  return store.getCell(table, id, ENTITY_CELL) as EntityTables[Table] | undefined;
}

export function listEntities<Table extends EntityTable>(
  store: EntityStore,
  table: Table,
): EntityTables[Table][] {
  return store.getRowIds(table).flatMap((id) => getEntity(store, table, id) ?? []);
}
