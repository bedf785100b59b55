import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';
import { LANGUAGES } from '#rules/vocabulary.js';
import { languageOf } from '../http/language.js';

const PAGES_FOLDER = fileURLToPath(new URL('../content/pages', import.meta.url));
const HAS_CONTENT_HASH = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

export function legalRoutes() {
  const router = Router();
  for (const page of ['privacy', 'terms']) {
    router.get(`/legal/${page}`, (req, res) => {
      const language = LANGUAGES.find((code) => code === req.query.lang) ?? languageOf(req);
      res.vary('Accept-Language').set('Cache-Control', 'no-cache');
      res.sendFile(`${page}.${language}.html`, { root: PAGES_FOLDER });
    });
  }
  return router.use('/legal', express.static(PAGES_FOLDER, { redirect: false }));
}

/** The app's web build. A file named after its content never changes; any other is asked for again. */
export const webAppFiles = (webRoot) =>
  express.static(webRoot, {
    redirect: false,
    setHeaders: (res, file) =>
      res.set(
        'Cache-Control',
        HAS_CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
