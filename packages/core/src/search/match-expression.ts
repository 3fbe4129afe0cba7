import type { Field } from '../model/field.ts';
import type { Layer } from '../model/layer.ts';
import { normalizeText } from '../model/search-text.ts';
import { getTokenPrefix, VALUE_END, VALUE_START } from '../storage/schema/search.ts';
import { matchesPhrase, type Precision, type Tier } from './query.ts';

function formatPhrase(tokenPrefix: string, phrase: string, precision: Precision): string {
  const text = precision === 'exact' ? `${VALUE_START} ${phrase} ${VALUE_END}` : phrase;
  const tokens = text.split(' ').map((word) => tokenPrefix + word);
  return `"${tokens.join(' ').replaceAll('"', '""')}"${precision === 'prefix' ? '*' : ''}`;
}

/** A choice is indexed by its id, so labels are matched here and their ids looked up. */
function listFieldPhrases(
  layerKey: number,
  field: Field,
  phrase: string,
  precision: Precision,
): string[] {
  const tokenPrefix = getTokenPrefix(layerKey, field.id);
  if (field.type !== 'choice') return [formatPhrase(tokenPrefix, phrase, precision)];
  return field.choices
    .filter(({ label }) => matchesPhrase(normalizeText(label), phrase, precision))
    .map(({ id }) => formatPhrase(tokenPrefix, normalizeText(id), 'exact'));
}

export function listTierFields({ fields, titleFieldId }: Layer, { isTitleOnly }: Tier): Field[] {
  return isTitleOnly ? fields.filter(({ id }) => id === titleFieldId) : fields;
}

/** Returns the FTS5 query for the features in `tier`, or null when none can match. */
export function buildMatchExpression(
  layersByKey: ReadonlyMap<number, Layer>,
  tier: Tier,
): string | null {
  const layerExpressions = [...layersByKey].flatMap(([layerKey, layer]) => {
    const groups = tier.phrases.map((phrase) =>
      listTierFields(layer, tier).flatMap((field) =>
        listFieldPhrases(layerKey, field, phrase, tier.precision),
      ),
    );
    if (groups.some((group) => group.length === 0)) return [];
    return `(${groups.map((group) => `(${group.join(' OR ')})`).join(' AND ')})`;
  });
  return layerExpressions.join(' OR ') || null;
}
