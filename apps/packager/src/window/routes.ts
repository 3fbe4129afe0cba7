import { createReadStream } from 'node:fs';
import { homedir } from 'node:os';
import { resolve } from 'node:path';
import { Readable } from 'node:stream';
import { searchCrs } from '@offline-mapper/core/geo/crs/registry.ts';
import { parseName } from '@offline-mapper/core/model/name.ts';
import { type } from 'arktype';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { InputError } from '../errors.ts';
import { describeError } from '../messages.ts';
import type { BuiltPackage } from './built-package.ts';
import { listDirectory } from './list-directory.ts';
import type { Session } from './session.ts';

const MAX_CRS_MATCH_COUNT = 30;

const pathsSchema = type('string[]');

const answersSchema = type({
  'encoding?': 'string',
  'sourceCrs?': 'string',
  'coordinateColumns?': type({ x: 'string', y: 'string' }).or({ wkt: 'string' }),
  'dateOrder?': "'dayFirst' | 'monthFirst'",
  'decimalSeparator?': "'.' | ','",
}).or('null');

const settingsSchema = type({
  name: 'string',
  'maxZoom?': 'number.integer',
  password: 'string > 0 | null',
});

const viewportSchema = type({
  layerIds: 'string[]',
  bounds: ['number', 'number', 'number', 'number'],
  zoom: 'number',
});

const tileSchema = type({
  zoom: 'string.integer.parse',
  x: 'string.integer.parse',
  y: 'string.integer.parse',
});

function createResultRoutes(session: Session): Hono {
  function getResult(id: string): BuiltPackage {
    const result = session.getResult();
    if (result?.map.id !== id) throw new HTTPException(404, { message: `no map has id ${id}` });
    return result;
  }

  return new Hono()
    .get('/:id/tiles/:zoom/:x/:y', async (context) => {
      const address = tileSchema.assert(context.req.param());
      const tile = await getResult(context.req.param('id')).readTile(address);
      if (tile === null) return context.body(null, 204);
      return context.body(Uint8Array.from(tile.bytes), 200, { 'Content-Type': tile.mime });
    })
    .post('/:id/viewport', async (context) => {
      const query = viewportSchema.assert(await context.req.json());
      return context.json(await getResult(context.req.param('id')).loadViewport(query));
    })
    .get('/:id/file', (context) => {
      const { path, map } = getResult(context.req.param('id'));
      return context.body(Readable.toWeb(createReadStream(path)), 200, {
        'Content-Type': 'application/octet-stream',
        'Content-Length': String(map.sizeBytes),
      });
    });
}

/** Each request that changes the session is answered with the new state. */
export function createApiRoutes(session: Session, workingDirectory: string): Hono {
  return new Hono()
    .get('/state', (context) => context.json(session.getState()))
    .delete('/state', async (context) => {
      await session.clear();
      return context.json(session.getState());
    })
    .get('/directory', async (context) => {
      const typedPath = (context.req.query('path') ?? '').replace(/^~(?=$|[/\\])/, homedir);
      const listing = await listDirectory(resolve(workingDirectory, typedPath)).catch(() => {
        throw new InputError("This folder doesn't exist, or you may not open it.");
      });
      return context.json(listing);
    })
    .get('/crs', (context) =>
      context.json(searchCrs(context.req.query('query') ?? '', MAX_CRS_MATCH_COUNT)),
    )
    .post('/inputs', async (context) => {
      for (const path of pathsSchema.assert(await context.req.json())) {
        session.inputs.add(resolve(workingDirectory, path));
      }
      return context.json(session.getState());
    })
    .delete('/inputs/:id', (context) => {
      session.inputs.remove(context.req.param('id'));
      return context.json(session.getState());
    })
    .post('/inputs/:id/answers', async (context) => {
      session.inputs.answer(
        context.req.param('id'),
        answersSchema.assert(await context.req.json()),
      );
      return context.json(session.getState());
    })
    .post('/build', async (context) => {
      const { name, maxZoom, password } = settingsSchema.assert(await context.req.json());
      session.startBuild({ name: parseName(name), tileOptions: { maxZoom }, password });
      return context.json(session.getState());
    })
    .delete('/build', (context) => {
      session.discardBuild();
      return context.json(session.getState());
    })
    .route('/maps', createResultRoutes(session))
    .onError((error, context) =>
      error instanceof HTTPException
        ? error.getResponse()
        : context.text(describeError(error), 400),
    );
}
