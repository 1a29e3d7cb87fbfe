// The web pages and files that the server hands out beside the API.
import path from 'node:path';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { Router } from 'express';
import serveGzipped from 'express-static-gzip';
import type { AppContext } from '../config/context';
import { assetPath } from '../config/paths';
import { serveMetrics, servePhoto } from '../controller/page-controller';
import { protectPages } from '../middleware/security-middleware';

/** Built into frontend/dist/<name>, and served at /<name>. */
const SITES = ['app', 'console', 'share'];
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** A single-page site: its files, and its page for every other path, so that a reload keeps the screen. */
function serveSite(name: string): Router {
  const root = assetPath(`frontend/dist/${name}`);
  const files = serveGzipped(root, {
    index: false,
    serveStatic: {
      index: false,
      redirect: false,
      dotfiles: 'allow',
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router()
    .use(files)
    .get('/{*screen}', (request, response, next) => {
      if (['.js', '.css'].includes(path.extname(request.path))) return next();
      response.sendFile(
        'index.html',
        { root, headers: { 'Cache-Control': 'no-cache' } },
        (error) => error && next(notFound()),
      );
    });
}

export function createPageRouter(app: AppContext): Router {
  const router = Router()
    .use(protectPages(app.settings.mode))
    .get('/', (_request, response) => response.redirect('/app'))
    .get('/photos/:id', servePhoto(app))
    .get('/metrics', serveMetrics(app));
  for (const name of SITES) router.use(`/${name}`, serveSite(name));
  return router;
}
