import compression from 'compression';
import express from 'express';
import { accountRoutes } from './accounts/routes.js';
import { appleRoutes } from './apple/routes.js';
import { articleRoutes } from './articles/routes.js';
import { coachRoutes } from './coach/routes.js';
import { deletionRoutes } from './deletion/routes.js';
import { fixtureRoutes } from './fixtures/routes.js';
import { jsonBody } from './http/body.js';
import { answerError, ApiError } from './http/errors.js';
import { noStore, securityHeaders } from './http/headers.js';
import { legalRoutes, webAppFiles } from './pages/routes.js';
import { subscriptionRoutes } from './subscription/routes.js';
import { syncRoutes } from './sync/routes.js';

const FEATURES = [
  accountRoutes,
  appleRoutes,
  deletionRoutes,
  coachRoutes,
  subscriptionRoutes,
  articleRoutes,
  fixtureRoutes,
  legalRoutes,
];

export function createApp(services, { webRoot, moreRoutes = [] }) {
  const app = express();
  app.set('trust proxy', services.settings.TRUST_PROXY);
  app.disable('etag'); // Answers are not stored, and the web build's files have their own.
  app.use(securityHeaders, noStore);

  // Sync is the busiest route and takes the largest bodies, so it parses and compresses for itself.
  app.use(syncRoutes(services), compression(), jsonBody());
  for (const routes of [...FEATURES, ...moreRoutes]) app.use(routes(services));
  app.get('/health', async (req, res) => {
    await services.db.query('SELECT 1');
    res.json({ status: 'ok' });
  });
  if (webRoot) app.use(webAppFiles(webRoot));

  app.use(() => {
    throw new ApiError(404, 'not_found');
  });
  app.use(answerError(services.log));
  return app;
}
