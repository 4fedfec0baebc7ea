import { join } from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import type { ServerConfiguration } from '../configuration.js';

export const MAP_ARCHIVE_URL_PATH = '/map.pmtiles';

/** Serves a single-page app. Files in `hashedDirectories` have a content hash in their names. */
function createSinglePageRouter(root: string, hashedDirectories: string[]): Router {
  const router = Router();
  router.use(compression());
  for (const directory of hashedDirectories) {
    router.use(
      `/${directory}`,
      // Sends `<file>.br` where the build wrote one. Any other file is compressed per request.
      expressStaticGzip(join(root, directory), {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
      }),
    );
  }
  router.use(express.static(root, { index: false, redirect: false }));
  router.get('/{*path}', (_request, response) => response.sendFile('index.html', { root }));
  return router;
}

export function createWebRouter({ webRoot, mapArchivePath }: ServerConfiguration): Router {
  const router = Router();
  if (mapArchivePath !== undefined) {
    // Map clients read the archive with range requests, so it is not compressed.
    router.get(MAP_ARCHIVE_URL_PATH, (_request, response) =>
      response.sendFile(mapArchivePath, { maxAge: '1d', dotfiles: 'allow' }),
    );
  }
  router.use('/s', createSinglePageRouter(join(webRoot, 'member'), ['assets']));
  router.use('/staff', createSinglePageRouter(join(webRoot, 'staff'), ['_expo', 'assets']));
  router.get('/', (_request, response) => response.redirect('/staff'));
  return router;
}
