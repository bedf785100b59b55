import express from 'express';
import { accountRoutes } from './accounts/routes.js';
import { appleRoutes } from './apple/routes.js';
import { articleRoutes } from './articles/routes.js';
import { coachRoutes } from './coach/routes.js';
import { fixtureRoutes } from './fixtures/routes.js';
import { answerError, ApiError } from './http/errors.js';
import { subscriptionRoutes } from './subscription/routes.js';

const FEATURES = [accountRoutes, appleRoutes, coachRoutes, subscriptionRoutes, articleRoutes, fixtureRoutes];

export function createApp(services, { moreRoutes = [] }) {
  const app = express();
  app.use(express.json({ limit: '100kb' }));
  app.get('/health', async (req, res) => {
    await services.db.query('SELECT 1');
    res.json({ status: 'ok' });
  });
  for (const routes of [...FEATURES, ...moreRoutes]) app.use(routes(services));
  app.use(() => {
    throw new ApiError(404, 'not_found');
  });
  app.use(answerError(services.log));
  return app;
}
