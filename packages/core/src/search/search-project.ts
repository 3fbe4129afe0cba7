import { getBoundsCenter } from '../geo/bounds.ts';
import type { Position } from '../geo/types.ts';
import type { Bookmark } from '../model/bookmark.ts';
import { getFeatureTitle } from '../model/feature.ts';
import { getValueText, type Field } from '../model/field.ts';
import type { Layer } from '../model/layer.ts';
import type { Mark } from '../model/mark.ts';
import { normalizeText } from '../model/search-text.ts';
import type { Track } from '../model/track.ts';
import { listBookmarks } from '../storage/bookmarks.ts';
import type { Storage } from '../storage/context.ts';
import { toFeaturePreview, type FeaturePreview } from '../storage/feature-previews.ts';
import { listMarks } from '../storage/marks.ts';
import { listMapLayers } from '../storage/packaged-layers.ts';
import {
  readMatchingRows,
  readSearchSources,
  type SearchSource,
} from '../storage/search-queries.ts';
import { listTracks } from '../storage/tracks.ts';
import { highlightTerms, type HighlightedText } from './highlight.ts';
import { buildMatchExpression, listTierFields } from './match-expression.ts';
import { listTiers, matchesPhrase, parseSearchQuery, type Tier } from './query.ts';

export const SEARCH_RESULT_LIMIT = 30;

type SearchTarget =
  | { kind: 'feature'; feature: FeaturePreview; layer: Layer }
  | { kind: 'layer'; layer: Layer }
  | { kind: 'track'; track: Track }
  | { kind: 'mark'; mark: Mark }
  | { kind: 'bookmark'; bookmark: Bookmark };

type SearchItem = SearchTarget & {
  id: string;
  /** Null for a feature whose title field is empty. */
  title: string | null;
  /** Null for a layer, and for a track without points. */
  position: Position | null;
  /** The field that matched, or null when the title did. */
  field: Field | null;
};

/** `match` is the text of `field`, or else the title. */
export type SearchResult = SearchItem & { match: HighlightedText };

interface Candidate {
  item: SearchItem;
  text: string;
  normalizedText: string;
}

function createNameCandidate(
  target: SearchTarget,
  id: string,
  title: string,
  position: Position | null,
): Candidate {
  const item = { ...target, id, title, position, field: null };
  return { item, text: title, normalizedText: normalizeText(title) };
}

/** Names are few and already in memory, so they are matched without the index. */
function listNameCandidates(storage: Storage, projectId: string): Candidate[] {
  return [
    ...listMapLayers(storage, projectId).map((layer) =>
      createNameCandidate({ kind: 'layer', layer }, layer.id, layer.name, null),
    ),
    ...listBookmarks(storage, projectId).map((bookmark) => {
      const position = getBoundsCenter(bookmark.bounds);
      return createNameCandidate(
        { kind: 'bookmark', bookmark },
        bookmark.id,
        bookmark.name,
        position,
      );
    }),
    ...listTracks(storage, projectId).map((track) =>
      createNameCandidate({ kind: 'track', track }, track.id, track.name, track.startPosition),
    ),
    ...listMarks(storage, projectId).flatMap((mark) =>
      mark.kind === 'text'
        ? createNameCandidate({ kind: 'mark', mark }, mark.id, mark.text, mark.geometry.coordinates)
        : [],
    ),
  ];
}

function countMatches(normalizedText: string, { phrases, precision }: Tier): number {
  return phrases.filter((phrase) => matchesPhrase(normalizedText, phrase, precision)).length;
}

/** Picks the field that matches most phrases. On a tie it is not the title, which is shown anyway. */
function findFeatureCandidate(feature: FeaturePreview, layer: Layer, tier: Tier): Candidate | null {
  const { id, attributes, position } = feature;
  const [best] = listTierFields(layer, tier)
    .map((field) => {
      const text = getValueText(field, attributes[field.id] ?? '');
      const normalizedText = normalizeText(text);
      const isTitle = field.id === layer.titleFieldId;
      return { field, text, normalizedText, isTitle, count: countMatches(normalizedText, tier) };
    })
    .sort((first, second) => second.count - first.count || +first.isTitle - +second.isTitle);
  if (best === undefined || best.count === 0) return null;
  const title = getFeatureTitle(layer, attributes);
  const field = best.isTitle ? null : best.field;
  const item: SearchItem = { kind: 'feature', feature, layer, id, title, position, field };
  return { item, text: best.text, normalizedText: best.normalizedText };
}

async function listFeatureCandidates(
  { database, layersByKey }: SearchSource,
  tier: Tier,
  limit: number,
): Promise<Candidate[]> {
  const expression = buildMatchExpression(layersByKey, tier);
  if (expression === null) return [];
  return (await readMatchingRows(database, expression, limit)).flatMap((row) => {
    const layer = layersByKey.get(row.layer_key);
    return (layer && findFeatureCandidate(toFeaturePreview(row), layer, tier)) ?? [];
  });
}

/**
 * Returns the best `limit` matches of `text` among the values and names of the project and its base
 * map. Each tier is one limited query of each, because scoring every match would not scale.
 */
export async function searchProject(
  storage: Storage,
  projectId: string,
  text: string,
  limit = SEARCH_RESULT_LIMIT,
): Promise<SearchResult[]> {
  const query = parseSearchQuery(text);
  if (query === null) return [];
  const sources = await readSearchSources(storage, projectId);
  const names = listNameCandidates(storage, projectId);
  const candidatesById = new Map<string, Candidate>();
  for (const tier of listTiers(query)) {
    if (candidatesById.size >= limit) break;
    const features = await Promise.all(
      sources.map((source) => listFeatureCandidates(source, tier, limit)),
    );
    const candidates = [
      ...names.filter((name) => countMatches(name.normalizedText, tier) === tier.phrases.length),
      ...features.flatMap((matches) =>
        matches.sort((first, second) => first.text.length - second.text.length),
      ),
    ];
    for (const candidate of candidates) {
      if (!candidatesById.has(candidate.item.id)) candidatesById.set(candidate.item.id, candidate);
    }
  }
  return [...candidatesById.values()].slice(0, limit).map((candidate) => ({
    ...candidate.item,
    match: highlightTerms(candidate.text, query.terms),
  }));
}
