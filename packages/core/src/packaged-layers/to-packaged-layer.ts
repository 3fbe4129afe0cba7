import type { PackageField, PackageLayer } from '../formats/mappack/layers.ts';
import type { Field } from '../model/field.ts';
import { NO_PROJECT_ID, type PackagedLayer } from '../model/packaged-layer.ts';

function toField({ id, label, type }: PackageField): Field {
  return {
    id,
    label,
    type: type === 'dateTime' ? 'text' : type,
    choices: [],
    isRequired: false,
    prefill: { kind: 'none' },
  };
}

/** Returns the entity for a row of a package's `layers` table. */
export function toPackagedLayer(
  { featureCount, lengthM, areaM2, fields, ...layer }: PackageLayer,
  mapId: string,
  isVisible: boolean,
): PackagedLayer {
  return {
    ...layer,
    mapId,
    projectId: NO_PROJECT_ID,
    fields: fields.map(toField),
    hasLabels: true,
    colorFieldId: null,
    order: layer.key,
    isVisible,
    statistics: { featureCount, completeCount: featureCount, lengthM, areaM2 },
    contentVersion: 0,
  };
}
