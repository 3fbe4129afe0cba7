import { calculateBounds, wrapBounds } from '../geo/bounds.ts';
import { listPositions } from '../geo/geometry.ts';
import { getGridCell } from '../geo/spatial-grid.ts';
import type { Geometry } from '../geo/types.ts';
import { findLabelProblem } from '../model/field-rules.ts';
import type { DuplicateWarning } from '../model/merge.ts';
import { getFieldKey } from '../model/row-values.ts';
import { isLive } from './merge-row.ts';
import type { FeaturePlan, LayerPlan } from './plan.ts';
import { hasSeen } from './revisions.ts';
import type { StagedMerge } from './staging.ts';

/** About a metre. */
const TOLERANCE_DEG = 0.00001;

function isNew({ local, next }: FeaturePlan | LayerPlan): boolean {
  return local.row === null && isLive(next);
}

/** Returns a warning for each new feature that lies on a local one that the sender has not seen. */
export async function findDuplicateFeatures(
  { storage, projectId, versions }: StagedMerge,
  plans: readonly FeaturePlan[],
): Promise<DuplicateWarning[]> {
  const newFeatures = plans.filter(isNew);
  if (newFeatures.length === 0) return [];
  const boxes = newFeatures.map(({ next, layer }) => {
    const bounds = wrapBounds(
      calculateBounds(listPositions(next.row?.values.geometry as Geometry)),
    );
    return [layer?.definition?.geometryType, getGridCell(bounds), ...bounds];
  });
  const isNear = ['west', 'south', 'east', 'north']
    .map((side, index) => `abs(${side} - (box.value ->> ${index + 2})) < ${TOLERANCE_DEG}`)
    .join(' AND ');
  const matches = await storage.database.read((sql) =>
    sql.query<{ index: number; localLayerName: string; revision: string }>(
      `SELECT box.key AS "index", layers.name AS localLayerName, features.created_revision AS revision
       FROM json_each(?) AS box CROSS JOIN layers CROSS JOIN features INDEXED BY features_by_cell
       WHERE project_id = ? AND layers.deleted_at_ms IS NULL AND geometry_type = box.value ->> 0
         AND layer_key = layers.key AND features.deleted_at_ms IS NULL
         AND grid_cell = box.value ->> 1 AND ${isNear}
       GROUP BY box.key`,
      [JSON.stringify(boxes), projectId],
    ),
  );
  return matches
    .filter(({ revision }) => !hasSeen(versions.incoming.data, revision))
    .map(({ index, localLayerName }) => {
      const layerName = newFeatures[index]?.layer?.definition?.name ?? '';
      return { kind: 'features', layerName, localLayerName, count: 1 };
    });
}

/** Adds `warning` to `warnings`, which have one entry for each pair of layers. */
export function addWarning(warnings: DuplicateWarning[], warning: DuplicateWarning): void {
  const getIdentity = (item: DuplicateWarning): string => JSON.stringify({ ...item, count: 0 });
  const existing = warnings.find((item) => getIdentity(item) === getIdentity(warning));
  if (existing === undefined) warnings.push(warning);
  else if (existing.kind === 'features') existing.count++;
}

/** Returns the new layers and fields that have the name of a local one. */
export function findDuplicateNames(layers: readonly LayerPlan[]): DuplicateWarning[] {
  const localNames = layers
    .filter((layer) => !isNew(layer) && isLive(layer.next))
    .map(({ definition }) => definition?.name);
  return layers.flatMap((layer): DuplicateWarning[] => {
    const { definition, local } = layer;
    if (definition === null || !isLive(layer.next)) return [];
    const layerName = definition.name;
    if (isNew(layer)) return localNames.includes(layerName) ? [{ kind: 'layer', layerName }] : [];
    return definition.fields
      .filter((field) => !local.row?.values[getFieldKey(field.id)])
      .filter((field) => findLabelProblem(field, definition.fields) === 'duplicate')
      .map(({ label }) => ({ kind: 'field', layerName, fieldLabel: label }));
  });
}
