import { checkInfoPlist, REQUIRED_USAGE_KEYS } from './ios.ts';

const INFO_PLIST = {
  ...Object.fromEntries(REQUIRED_USAGE_KEYS.map((key) => [key, 'A reason.'])),
  UIBackgroundModes: ['location'],
  MLNTileServerBaseURL: 'file:///dev/null',
};

test('accepts a complete Info.plist', () => {
  expect(checkInfoPlist(INFO_PLIST)).toEqual([]);
});

test.each([
  [{ NSCameraUsageDescription: undefined }, 'Info.plist lacks NSCameraUsageDescription'],
  [{ NSMicrophoneUsageDescription: '' }, 'Info.plist lacks NSMicrophoneUsageDescription'],
  [
    { NSMotionUsageDescription: 'Allow $(PRODUCT_NAME) to detect your motion' },
    "Info.plist has a library's default text for NSMotionUsageDescription",
  ],
  [
    { UIBackgroundModes: ['fetch', 'location'] },
    'UIBackgroundModes must be only "location", received fetch,location',
  ],
  [
    { UIBackgroundModes: undefined },
    'UIBackgroundModes must be only "location", received undefined',
  ],
  [
    { MLNTileServerBaseURL: undefined },
    'MLNTileServerBaseURL must be a file: URL, received undefined',
  ],
])('reports %j', (overrides, expectedProblem) => {
  expect(checkInfoPlist({ ...INFO_PLIST, ...overrides })).toEqual([expectedProblem]);
});
