import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkNativeModules, findNativeModules } from './native-modules.ts';

function createModule(name, version, directory = `node_modules/${name}`) {
  return { name, version, directory };
}

const MODULES = [
  createModule('expo', '58.1.7'),
  createModule('expo-asset', '58.0.22'),
  createModule('react-native-svg', '15.16.0'),
];

test('accepts one copy of each module from one SDK', () => {
  expect(checkNativeModules(MODULES)).toEqual([]);
});

test('reports a module that is installed twice', () => {
  const copy = createModule('react-native-svg', '15.16.0', 'nested');

  expect(checkNativeModules([...MODULES, copy])).toEqual([
    'react-native-svg is installed 2 times: node_modules/react-native-svg, nested',
  ]);
});

test('reports a module from another SDK', () => {
  expect(checkNativeModules([...MODULES, createModule('expo-constants', '59.0.1')])).toEqual([
    'expo-constants@59.0.1 is not from Expo SDK 58',
  ]);
});

test('reports an installation without expo', () => {
  expect(checkNativeModules([])).toEqual(['expo is not installed']);
});

describe('findNativeModules', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'native-modules-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function installPackage(location, fileName) {
    const manifest = { name: path.basename(location), version: '1.0.0' };
    mkdirSync(path.join(directory, location), { recursive: true });
    writeFileSync(path.join(directory, location, 'package.json'), JSON.stringify(manifest));
    writeFileSync(path.join(directory, location, fileName), '');
    return [location, {}];
  }

  test('finds nested native packages and skips plain and uninstalled ones', () => {
    const packages = Object.fromEntries([
      installPackage('node_modules/svg', 'Svg.podspec'),
      installPackage('node_modules/plain', 'index.js'),
      installPackage('node_modules/plain/node_modules/asset', 'expo-module.config.json'),
      ['node_modules/optional', {}],
    ]);
    writeFileSync(path.join(directory, 'package-lock.json'), JSON.stringify({ packages }));

    expect(findNativeModules(directory).map(({ name }) => name)).toEqual(['svg', 'asset']);
  });
});
