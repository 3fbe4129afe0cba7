// JavaScript, because the entry is never cached: stripping its types would cost every start 75 ms.
import { enableCompileCache } from 'node:module';
import { join } from 'node:path';

// Start-up is a large share of a build. Worker threads find the cache through the environment.
process.env.NODE_COMPILE_CACHE ??= join(
  import.meta.dirname,
  '../../../../node_modules/.cache/map-packager',
);
enableCompileCache();

// A static import would be compiled before the cache is enabled.
await import('./run-process.ts');
