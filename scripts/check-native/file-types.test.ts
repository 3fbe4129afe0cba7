import {
  checkDocumentTypes,
  checkIntentFilters,
  REQUIRED_EXTENSIONS,
  REQUIRED_MIMES,
} from './file-types.ts';

function createManifest({ mimes = REQUIRED_MIMES, scheme = 'content' } = {}) {
  const filter = {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
    data: [
      { $: { 'android:scheme': scheme } },
      ...mimes.map((mime) => ({ $: { 'android:mimeType': mime } })),
    ],
  };
  return { application: [{ activity: [{ 'intent-filter': [filter] }] }] };
}

function createInfoPlist({ declared = REQUIRED_EXTENSIONS, accepted = REQUIRED_EXTENSIONS } = {}) {
  return {
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: accepted.map((extension) => ({
      LSItemContentTypes: [`org.${extension}`],
    })),
    UTImportedTypeDeclarations: declared.map((extension) => ({
      UTTypeIdentifier: `org.${extension}`,
      UTTypeTagSpecification: { 'public.filename-extension': [extension] },
    })),
  };
}

test('accepts a filter with every type', () => {
  expect(checkIntentFilters(createManifest())).toEqual([]);
});

test('reports a missing type', () => {
  const mimes = REQUIRED_MIMES.filter((mime) => mime !== 'text/csv');

  expect(checkIntentFilters(createManifest({ mimes }))).toEqual([
    'Android manifest lacks a VIEW intent filter for content of type text/csv',
  ]);
});

test('does not count a filter for another scheme', () => {
  expect(checkIntentFilters(createManifest({ scheme: 'file' }))).toHaveLength(
    REQUIRED_MIMES.length,
  );
});

test('accepts a document type for every extension', () => {
  expect(checkDocumentTypes(createInfoPlist())).toEqual([]);
});

test.each(['declared', 'accepted'])('reports an extension that is not %s', (key) => {
  const extensions = REQUIRED_EXTENSIONS.filter((extension) => extension !== 'gpx');

  expect(checkDocumentTypes(createInfoPlist({ [key]: extensions }))).toEqual([
    'Info.plist lacks a document type for .gpx',
  ]);
});

test('reports documents that open in place', () => {
  const infoPlist = { ...createInfoPlist(), LSSupportsOpeningDocumentsInPlace: true };

  expect(checkDocumentTypes(infoPlist)).toEqual([
    'LSSupportsOpeningDocumentsInPlace must be false',
  ]);
});
