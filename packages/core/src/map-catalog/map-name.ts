import { MAX_NAME_LENGTH } from '../model/name.ts';

const FALLBACK_NAME = 'Imported map';

/** Names that tiling tools write when their user gave none. */
const DEFAULT_NAME_PATTERN =
  /^(my map|map|untitled|unnamed|unknown|default|layer|tiles|tileset|mbtiles|out|output|te?mp|none|null)[ _-]?\d?$/i;

/** A path, the name of a source file, or a UUID. */
const GENERATED_NAME_PATTERN =
  /^(\.{0,2}\/|[a-z]:[\\/])|\.(mbtiles|tiff?|vrt)$|^[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}$/i;

function normalizeName(text: string): string {
  return (
    text
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
      .slice(0, MAX_NAME_LENGTH)
      // The cut can separate a surrogate pair.
      .replace(/[\uD800-\uDBFF]$/, '')
      .trim()
  );
}

/** Returns the declared name if a person chose it, and otherwise the file name's stem. */
export function chooseMapName(declaredName: string | null, fileName: string): string {
  const name = declaredName ?? '';
  const isMeaningful = !DEFAULT_NAME_PATTERN.test(name) && !GENERATED_NAME_PATTERN.test(name);
  return (
    (isMeaningful && normalizeName(name)) ||
    normalizeName(fileName.replace(/\.[^.]*$/, '')) ||
    FALLBACK_NAME
  );
}
