// Nothing compiles the app's own Kotlin and Swift here, and TypeScript takes their names on trust.

import { globSync, readFileSync } from 'node:fs';

function listMatches(source, pattern) {
  return [...source.matchAll(pattern)].map(([, name]) => name).sort();
}

test.each([
  ['android-documents', 'kt'],
  ['device-support', 'kt'],
  ['device-support', 'swift'],
])('%s defines in .%s what its TypeScript interface declares', (moduleName, extension) => {
  const [nativePath] = globSync(`apps/mobile/modules/${moduleName}/**/*Module.${extension}`);
  const nativeSource = readFileSync(nativePath, 'utf8');
  const typeScript = readFileSync(`apps/mobile/src/adapters/${moduleName}.ts`, 'utf8');

  expect({
    module: listMatches(nativeSource, /^ +Name\("(\w+)"\)/gm),
    functions: listMatches(nativeSource, /AsyncFunction(?:<.+?>)?\("(\w+)"\)/g),
  }).toEqual({
    module: listMatches(typeScript, /requireNativeModule<\w+>\('(\w+)'\)/g),
    functions: listMatches(typeScript, /^ {2}(\w+)\(.*\): Promise</gm),
  });
});
