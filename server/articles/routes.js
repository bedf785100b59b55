import { Router } from 'express';
import { z } from 'zod/v3';
import { ApiError } from '../http/errors.js';
import { parseInput } from '../http/input.js';
import { languageOf } from '../http/language.js';

const listQuery = z.object({ bodies: z.enum(['true', 'false']).default('true') });

export function articleRoutes({ articles }) {
  const router = Router();

  router.get('/articles', (req, res) => {
    const { bodies } = parseInput(listQuery, req.query);
    const list = articles.list(languageOf(req));
    res.vary('Accept-Language');
    res.json(bodies === 'true' ? list : list.map((article) => ({ ...article, body: undefined })));
  });

  router.get('/articles/:id', (req, res) => {
    const article = articles.find(req.params.id, languageOf(req));
    if (!article) throw new ApiError(404, 'not_found');
    res.vary('Accept-Language').json(article);
  });

  return router;
}
