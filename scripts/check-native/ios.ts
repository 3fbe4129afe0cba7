export type InfoPlist = Record<string, unknown>;

/** iOS ends an app that asks for access without the matching text. */
export const REQUIRED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Expo's plugins fill in a text that starts like this where the app's configuration has none. */
const DEFAULT_USAGE_PREFIX = 'Allow $(PRODUCT_NAME)';

export function checkInfoPlist(infoPlist: InfoPlist): string[] {
  const problems = REQUIRED_USAGE_KEYS.filter((key) => !infoPlist[key]).map(
    (key) => `Info.plist lacks ${key}`,
  );

  for (const [key, value] of Object.entries(infoPlist)) {
    if (typeof value === 'string' && value.startsWith(DEFAULT_USAGE_PREFIX)) {
      problems.push(`Info.plist has a library's default text for ${key}`);
    }
  }

  const { UIBackgroundModes: backgroundModes, MLNTileServerBaseURL: tileServerUrl } = infoPlist;
  if (String(backgroundModes) !== 'location') {
    problems.push(`UIBackgroundModes must be only "location", received ${backgroundModes}`);
  }
  if (typeof tileServerUrl !== 'string' || !tileServerUrl.startsWith('file:')) {
    problems.push(`MLNTileServerBaseURL must be a file: URL, received ${tileServerUrl}`);
  }
  return problems;
}
