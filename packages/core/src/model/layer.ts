import type { GeometryType } from '../geo/types.ts';
import type { Field } from './field.ts';
import { createDistinctColors } from './palette.ts';

/** What a project lead decides about a layer. */
export interface LayerDefinition {
  name: string;
  geometryType: GeometryType;
  /** `#RRGGBB`. */
  color: string;
  fields: Field[];
  /** The field that names a feature in lists and map labels. */
  titleFieldId: string | null;
  hasLabels: boolean;
  /** The choice field whose value replaces `color`. */
  colorFieldId: string | null;
}

/** Totals over the layer's features, kept by triggers so that reading them costs nothing. */
export interface LayerStatistics {
  featureCount: number;
  completeCount: number;
  lengthM: number;
  areaM2: number;
}

export interface Layer extends LayerDefinition {
  id: string;
  projectId: string;
  /** Ascending from the top of the layer list, which is drawn above the rest. */
  order: number;
  /** Local to this device. */
  isVisible: boolean;
  statistics: LayerStatistics;
  /** Grows whenever one of the layer's features changes. */
  contentVersion: number;
}

/** Orange, yellow and red are absent: on the map they mean unfinished, selected and track. */
export const LAYER_COLORS = [
  '#7C4DFF',
  '#1C8FE0',
  '#0E9F7E',
  '#D6369B',
  '#5C9A1B',
  '#9A6234',
  '#3D4FC4',
  '#5F6F7F',
] as const;

export const NO_CHOICE_COLOR = '#A6AFB8';

/** With `LAYER_COLORS`, this gives the first 200 choices of a field a colour each. */
const EXTRA_COLOR_COUNT = 192;

/** Computed on first use, since most fields have few choices. */
let extraColors: string[] | undefined;

function getChoiceColor(index: number): string {
  const layerColor = LAYER_COLORS[index];
  if (layerColor !== undefined) return layerColor;
  extraColors ??= createDistinctColors([...LAYER_COLORS, NO_CHOICE_COLOR], EXTRA_COLOR_COUNT);
  return extraColors[(index - LAYER_COLORS.length) % EXTRA_COLOR_COUNT] ?? NO_CHOICE_COLOR;
}

export function findColorField(layer: LayerDefinition): Field | undefined {
  return layer.fields.find(({ id }) => id === layer.colorFieldId);
}

/** Returns the colour of features that have `choiceId` in the layer's colour field. */
export function getFeatureColor(layer: LayerDefinition, choiceId: unknown): string {
  const field = findColorField(layer);
  if (field === undefined) return layer.color;
  const index = field.choices.findIndex(({ id }) => id === choiceId);
  return index < 0 ? NO_CHOICE_COLOR : getChoiceColor(index);
}

/** Returns the first of `LAYER_COLORS` that the fewest of `layers` have. */
export function suggestLayerColor(layers: readonly LayerDefinition[]): string {
  const countUses = (color: string): number =>
    layers.filter((layer) => layer.color === color).length;
  return LAYER_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}

export function sumStatistics(layers: readonly Layer[]): LayerStatistics {
  const total = { featureCount: 0, completeCount: 0, lengthM: 0, areaM2: 0 };
  for (const { statistics } of layers) {
    total.featureCount += statistics.featureCount;
    total.completeCount += statistics.completeCount;
    total.lengthM += statistics.lengthM;
    total.areaM2 += statistics.areaM2;
  }
  return total;
}

/**
 * Returns the layer that a new feature of `geometryType` goes into: the active layer if it has
 * that type, else the first visible one, else the first one. `layers` are in list order.
 */
export function findTargetLayer(
  layers: readonly Layer[],
  activeLayerId: string | null,
  geometryType: GeometryType,
): Layer | undefined {
  const candidates = layers.filter((layer) => layer.geometryType === geometryType);
  return (
    candidates.find((layer) => layer.id === activeLayerId) ??
    candidates.find((layer) => layer.isVisible) ??
    candidates[0]
  );
}

/** Returns the chosen layer or, when none is chosen or it was deleted, Quick Point's layer. */
export function findActiveLayer(
  layers: readonly Layer[],
  activeLayerId: string | null,
): Layer | undefined {
  return (
    layers.find(({ id }) => id === activeLayerId) ??
    findTargetLayer(layers, null, 'point') ??
    layers[0]
  );
}
