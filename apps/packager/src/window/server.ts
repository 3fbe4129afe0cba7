import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono, type MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { getMimeType } from 'hono/utils/mime';
import { bundleBrowserCode } from './bundle.ts';
import { createApiRoutes } from './routes.ts';
import { Session } from './session.ts';

const LOOPBACK_ADDRESS = '127.0.0.1';
const TOKEN_SIZE_BYTES = 24;

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export interface WindowServer {
  /** Contains the token, which lets whoever knows it read this user's maps and list their files. */
  url: string;
  /** Stops all work. The caller then deletes the temporary directory. */
  close(): Promise<void>;
}

/**
 * The Host check stops DNS rebinding, the Origin check other sites, and the token other users of
 * this computer. The token is in the path, because a cookie would go to every port of the host.
 */
function createGuard(host: string, token: string): MiddlewareHandler {
  const origin = `http://${host}`;
  const expectedToken = Buffer.from(token);
  return async (context, next) => {
    const { req: request } = context;
    const receivedToken = Buffer.from(request.path.split('/')[1] ?? '');
    const isAllowed =
      request.header('Host') === host &&
      (request.header('Origin') ?? origin) === origin &&
      receivedToken.length === expectedToken.length &&
      timingSafeEqual(receivedToken, expectedToken);
    if (!isAllowed) return context.text('Open the address that Map Packager printed.', 403);
    // Tiles of a protected map must not reach the browser's disk cache.
    context.header('Cache-Control', 'no-store');
    return next();
  };
}

/** Serves the window on a free loopback port. */
export async function startServer(options: {
  workingDirectory: string;
  temporaryDirectory: string;
}): Promise<WindowServer> {
  const filesByName = await bundleBrowserCode();
  const session = new Session(options.temporaryDirectory);
  const token = randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const host = `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;

  const app = new Hono()
    .use(
      secureHeaders({
        contentSecurityPolicy: CONTENT_SECURITY_POLICY,
        referrerPolicy: 'same-origin',
      }),
    )
    .use(createGuard(host, token))
    .route(`/${token}/api`, createApiRoutes(session, options.workingDirectory))
    .get(`/${token}`, (context) => context.redirect(`/${token}/`))
    .get(`/${token}/*`, (context) => {
      const name = context.req.path.slice(`/${token}/`.length) || 'index.html';
      const file = filesByName.get(name);
      if (file === undefined) return context.notFound();
      return context.body(file, 200, { 'Content-Type': getMimeType(name) ?? 'text/plain' });
    });
  server.on('request', getRequestListener(app.fetch));

  return {
    url: `http://${host}/${token}/`,
    async close() {
      server.close();
      server.closeAllConnections();
      await session.clear();
    },
  };
}
