import type { Field } from '../model/field.ts';
import type { Layer } from '../model/layer.ts';
import { delimitValue, formatTokens } from '../model/search-index.ts';
import { normalizeText } from '../model/search-text.ts';
import { matchesPhrase, type Precision, type Tier } from './query.ts';

function formatPhrase(
  layerKey: number,
  field: Field,
  phrase: string,
  precision: Precision,
): string {
  const words = precision === 'exact' ? delimitValue(phrase) : phrase;
  const tokens = formatTokens(layerKey, field.id, words);
  return `"${tokens.replaceAll('"', '""')}"${precision === 'prefix' ? '*' : ''}`;
}

/** A choice is indexed by its id, so labels are matched here and their ids looked up. */
function listFieldPhrases(
  layerKey: number,
  field: Field,
  phrase: string,
  precision: Precision,
): string[] {
  if (field.type !== 'choice') return [formatPhrase(layerKey, field, phrase, precision)];
  return field.choices
    .filter(({ label }) => matchesPhrase(normalizeText(label), phrase, precision))
    .map(({ id }) => formatPhrase(layerKey, field, normalizeText(id), 'exact'));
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
