import { availableParallelism } from 'node:os';

// Dependencies that are published only as ES modules, Flow or JSX, and need Babel under Jest.
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native(-community)?',
  '@react-navigation',
  'expo[^/]*',
  '@expo[^/]*',
  '@ark',
  '@kayahr/text-encoding',
  '@maplibre',
  '@mapbox',
  '@shopify/flash-list',
  'arkregex',
  'arktype',
  'clipper2-ts',
  'commander',
  'fast-check',
  'lucide-react-native',
  'newrelic-react-native-agent',
  'p-limit',
  'pure-rand',
  'robust-predicates',
  'tinybase',
  'yocto-queue',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
};

function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: createTransform(platform),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/testing/setup.ts'],
  };
}

export default {
  testTimeout: 60_000,
  // A worker with a large heap takes about the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      roots: [
        '<rootDir>/packages',
        '<rootDir>/scripts',
        '<rootDir>/apps/preview',
        '<rootDir>/apps/packager',
      ],
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
