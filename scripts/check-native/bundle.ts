const FORBIDDEN_SOURCES = [
  { kind: 'preview', pattern: /(^|\/)apps\/preview\/|@offline-mapper\/preview\// },
  { kind: 'test', pattern: /(^|\/)(apps|packages)\/[^/]+\/testing\/|\.test\.tsx?$/ },
  {
    kind: 'browser',
    pattern:
      /node_modules\/(react-native-web|react-dom|maplibre-gl|@sqlite\.org)\/|\.web\.[jt]sx?$/,
  },
  { kind: 'Node', pattern: /(^|\/)node-adapters\/|(^|[/\0])node:/ },
];

/** Without these the bundle is not the phone app, and finding nothing forbidden proves nothing. */
const REQUIRED_SOURCES = [
  'apps/mobile/index.ts',
  'apps/mobile/src/App.tsx',
  'apps/mobile/src/adapters/location-task.ts',
];

/** Metro writes an index map with a section per module; the map of Hermes bytecode is flat. */
export type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

export function getSourcePaths(sourceMap: SourceMap): string[] {
  return 'sections' in sourceMap
    ? sourceMap.sections.flatMap((section) => getSourcePaths(section.map))
    : sourceMap.sources;
}

/** Returns the problems of a bundle, given the `sources` of its source map. */
export function checkBundle(platform: string, sourcePaths: readonly string[]): string[] {
  const forbiddenProblems = FORBIDDEN_SOURCES.flatMap(({ kind, pattern }) =>
    sourcePaths
      .filter((sourcePath) => pattern.test(sourcePath))
      .map((sourcePath) => `${platform} bundle contains ${kind} code: ${sourcePath}`),
  );
  const missingProblems = REQUIRED_SOURCES.filter(
    (requiredPath) => !sourcePaths.some((sourcePath) => sourcePath.endsWith(requiredPath)),
  ).map((requiredPath) => `${platform} bundle lacks ${requiredPath}`);
  return [...forbiddenProblems, ...missingProblems];
}
