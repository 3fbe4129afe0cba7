import { notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, AppState, BackHandler } from 'react-native';
import { device } from './device.ts';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test.each(['success', 'warning'])('plays the %s notification haptic', (kind) => {
  device.playHaptic(kind);

  expect(notificationAsync).toHaveBeenCalledWith(kind);
});

test('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('unavailable'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  selectionAsync.mockReturnValueOnce(rejection);

  device.playHaptic('selection');

  expect(catchRejection).toHaveBeenCalled();
});

test('releases only its own keep-awake request', () => {
  const releaseFirst = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirst();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test('does not count the inactive state as leaving the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const onChange = jest.fn();
  device.watchForeground(onChange);

  ['inactive', 'background', 'active'].forEach(addEventListener.mock.lastCall[1]);

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('handles the back button until unsubscribed', () => {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const onPress = () => true;

  device.watchBackButton(onPress)();

  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', onPress);
  expect(remove).toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'auto'],
])('sets the %s scheme as the appearance %s', (scheme, expectedAppearance) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  device.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedAppearance);
});
