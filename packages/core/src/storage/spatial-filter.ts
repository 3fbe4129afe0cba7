import type { Bounds } from '../geo/types.ts';
import type { SqlValue } from '../io/sqlite.ts';
import { listCellRanges, listSearchBoxes, type CellRange } from '../geo/spatial-grid.ts';
import type { SqlFragment } from './sql.ts';

/** A `FROM … WHERE …` clause over `layers` and `features`, with its parameters. */
export interface SpatialFilter {
  clause: string;
  parameters: SqlValue[];
}

/** Joins overlapping ranges, so that no feature is matched twice. */
function mergeRanges(ranges: CellRange[]): CellRange[] {
  const mergedRanges: CellRange[] = [];
  for (const [firstCell, lastCell] of ranges.sort((first, second) => first[0] - second[0])) {
    const previous = mergedRanges.at(-1);
    if (previous && firstCell <= previous[1]) previous[1] = Math.max(previous[1], lastCell);
    else mergedRanges.push([firstCell, lastCell]);
  }
  return mergedRanges;
}

/** Matches the rows whose `west`, `south`, `east` and `north` columns intersect `bounds`. */
export function buildIntersectionCondition(bounds: Bounds): SqlFragment {
  const boxes = listSearchBoxes(bounds);
  const longitudeCondition = boxes.map(() => '(east >= ? AND west <= ?)').join(' OR ');
  return {
    text: `north >= ? AND south <= ? AND (${longitudeCondition})`,
    parameters: [bounds[1], bounds[3], ...boxes.flatMap(([west, , east]) => [west, east])],
  };
}

/** Matches the features of `layerIds` whose bounding boxes intersect `bounds`. */
export function buildSpatialFilter(layerIds: readonly string[], bounds: Bounds): SpatialFilter {
  const intersection = buildIntersectionCondition(bounds);
  return {
    // CROSS JOIN fixes the loop order: each layer, then each range, then one index seek.
    clause: `
      FROM layers
      CROSS JOIN json_each(?) AS cell_range
      CROSS JOIN features INDEXED BY features_by_cell
      WHERE layers.id IN (SELECT value FROM json_each(?))
        AND features.layer_key = layers.key
        AND features.deleted_at_ms IS NULL
        AND grid_cell BETWEEN cell_range.value ->> 0 AND cell_range.value ->> 1
        AND ${intersection.text}`,
    parameters: [
      JSON.stringify(mergeRanges(listSearchBoxes(bounds).flatMap(listCellRanges))),
      JSON.stringify(layerIds),
      ...intersection.parameters,
    ],
  };
}
