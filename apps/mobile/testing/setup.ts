import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Screens wait for real SQLite and real files, which a busy machine can keep beyond the default second.
configure({ asyncUtilTimeout: 10_000 });
