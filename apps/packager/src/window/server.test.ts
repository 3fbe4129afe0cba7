import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { once } from 'node:events';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createTemporaryDirectory } from '@offline-mapper/core/testing/platform.ts';
import { startWindow } from '../../testing/packager-process.ts';
import { writeRaster } from '../../testing/survey-files.ts';

const directory = mkdtempSync(join(tmpdir(), 'offline-mapper-window-'));
let server;

beforeAll(async () => {
  writeFileSync(join(directory, 'wells.csv'), 'name,lat,lon\nOld mill well,50.005,10.005\n');
  writeFileSync(join(directory, 'plan.dwg'), 'AC1032');
  await writeRaster(directory, 'north', { crs: null });
  await writeRaster(directory, 'south', { crs: null });
  server = await startWindow({ directory });
});
afterEach(() => callApi('DELETE', 'state'));
afterAll(async () => {
  await server.stop();
  rmSync(directory, { recursive: true });
});

/** `fetch` does not let a caller set Host. */
async function getStatusCode(url, headers = {}) {
  const [response] = await once(get(url, { headers }), 'response');
  response.resume();
  return response.statusCode;
}

function callApi(method, path, body, url = server.url) {
  return fetch(`${url}api/${path}`, { method, body: JSON.stringify(body) });
}

/** Posts `body`, and returns the state once nothing is being read or built. */
async function postAndWait(path, body, url = server.url) {
  let state = await (await callApi('POST', path, body, url)).json();
  while ([state.build, ...state.inputs].some(({ status }) => /reading|building/.test(status))) {
    await setTimeout(50);
    state = await (await callApi('GET', 'state', undefined, url)).json();
  }
  return state;
}

test('listens on the loopback address', () => {
  expect(new URL(server.url).hostname).toBe('127.0.0.1');
});

test('serves the page', async () => {
  expect(await getStatusCode(server.url)).toBe(200);
});

test('redirects an address without its last slash, from which relative paths would lose the token', async () => {
  expect((await fetch(server.url.slice(0, -1))).url).toBe(server.url);
});

test.each([
  ['another origin', { Origin: 'https://example.test' }],
  ['an opaque origin', { Origin: 'null' }],
  ['another host', { Host: 'example.test' }],
])('refuses %s', async (_, headers) => {
  expect(await getStatusCode(`${server.url}api/state`, headers)).toBe(403);
});

test.each(['/', '/api/state', `/${'x'.repeat(32)}/api/state`])(
  'refuses %s, which lacks the token',
  async (path) => {
    expect(await getStatusCode(new URL(path, server.url))).toBe(403);
  },
);

test('rejects a malformed request', async () => {
  expect((await callApi('POST', 'inputs', { path: 1 })).status).toBe(400);
});

test('refuses to build while a file cannot be used', async () => {
  await postAndWait('inputs', ['wells.csv', 'plan.dwg']);

  expect((await callApi('POST', 'build', { name: 'Farm', password: null })).status).toBe(400);
});

test("says why a file can't be used without repeating its name", async () => {
  const { inputs } = await postAndWait('inputs', ['plan.dwg']);

  expect(inputs[0].message).toMatch(/^This file is an AutoCAD DWG drawing/);
});

test('applies one answer to every image without a coordinate system', async () => {
  const [north] = (await postAndWait('inputs', ['north.tif', 'south.tif'])).inputs;

  const { inputs } = await postAndWait(`inputs/${north.id}/answers`, { sourceCrs: 'EPSG:4326' });

  expect(inputs.map(({ status }) => status)).toEqual(['ready', 'ready']);
});

test('deletes its temporary files when it ends', async () => {
  const temporaryDirectory = createTemporaryDirectory();
  const { url, stop } = await startWindow({ directory, temporaryDirectory });
  await postAndWait('inputs', ['wells.csv'], url);
  const { build } = await postAndWait('build', { name: 'Farm', password: 'correct horse' }, url);

  await stop();

  expect([build.status, readdirSync(temporaryDirectory)]).toEqual(['built', []]);
});
