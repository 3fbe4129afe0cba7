import type { GeometryType } from '../geo/types.ts';
import type { Crypto } from '../io/crypto.ts';
import type { Choice, Field, FieldType, Prefill } from './field.ts';
import { LAYER_COLORS, type LayerDefinition } from './layer.ts';

export interface FieldTemplate {
  label: string;
  type: FieldType;
  choices?: readonly string[];
  isRequired?: boolean;
  prefill?: Prefill;
}

/** A layer without ids. Its first field becomes the title field. */
export interface LayerTemplate {
  name: string;
  geometryType: GeometryType;
  color: string;
  fields: readonly FieldTemplate[];
  /** The label of the choice field whose value replaces `color`. */
  colorFieldLabel?: string;
}

export const BASIC_FIELDS: readonly FieldTemplate[] = [
  { label: 'Name', type: 'text', isRequired: true },
  { label: 'Notes', type: 'text' },
];

/** The layers of a project that starts without a template. */
export const BASIC_LAYERS: readonly LayerTemplate[] = [
  { name: 'Points', geometryType: 'point', color: LAYER_COLORS[0], fields: BASIC_FIELDS },
  { name: 'Lines', geometryType: 'line', color: LAYER_COLORS[1], fields: BASIC_FIELDS },
  { name: 'Polygons', geometryType: 'polygon', color: LAYER_COLORS[2], fields: BASIC_FIELDS },
];

/** Returns 48 random bits. Every feature repeats its field and choice ids, so they are short. */
function createShortId(crypto: Crypto): string {
  return crypto.createUuid().slice(-12);
}

export function createChoice(label: string, crypto: Crypto): Choice {
  return { id: createShortId(crypto), label };
}

export function instantiateField(template: FieldTemplate, crypto: Crypto): Field {
  const { label, type, choices = [], isRequired = false, prefill = { kind: 'none' } } = template;
  return {
    id: createShortId(crypto),
    label,
    type,
    choices: choices.map((choiceLabel) => createChoice(choiceLabel, crypto)),
    isRequired,
    prefill,
  };
}

export function instantiateLayer(template: LayerTemplate, crypto: Crypto): LayerDefinition {
  const { name, geometryType, color, colorFieldLabel } = template;
  const fields = template.fields.map((field) => instantiateField(field, crypto));
  return {
    name,
    geometryType,
    color,
    fields,
    titleFieldId: fields[0]?.id ?? null,
    hasLabels: true,
    colorFieldId: fields.find(({ label }) => label === colorFieldLabel)?.id ?? null,
  };
}
