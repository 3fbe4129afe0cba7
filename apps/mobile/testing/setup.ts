import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// FlashList sets state in the frame after it mounts, which is outside `act` when a test is awaiting
// storage by then. Like the layout in its own Jest set-up, that frame now comes with the mount.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => {
  const animationFrame = { requestAnimationFrame: (callback) => callback(performance.now()) };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks'),
    useUnmountAwareAnimationFrame: () => animationFrame,
  };
});

// Screens wait for real SQLite and real files, which a busy machine can keep beyond the default second.
configure({ asyncUtilTimeout: 10_000 });
