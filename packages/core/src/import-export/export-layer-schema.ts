import type { DataLayer } from '../formats/dataset.ts';
import type { LayerDefinition } from '../model/layer.ts';

type DataLayerSchema = Pick<
  DataLayer,
  'name' | 'geometryType' | 'color' | 'fields' | 'titleFieldIndex'
>;

/** Describes `layer` as a dataset does. A choice field becomes text, since files hold its labels. */
export function toDataLayerSchema(layer: LayerDefinition): DataLayerSchema {
  const { name, geometryType, color, fields, titleFieldId } = layer;
  const titleFieldIndex = fields.findIndex(({ id }) => id === titleFieldId);
  return {
    name,
    geometryType,
    color,
    fields: fields.map(({ label, type }) => ({
      name: label,
      type: type === 'choice' ? 'text' : type,
    })),
    titleFieldIndex: titleFieldIndex < 0 ? null : titleFieldIndex,
  };
}
