import { Router } from 'express';
import { tokenHashOf } from '../accounts/sessions.js';
import { finishDeletion, openDeletion } from './jobs.js';

export const deletionRoutes = (services) =>
  Router().delete('/account', async (req, res) => {
    const job = await openDeletion(services.db, tokenHashOf(req));
    const { state, step } = await finishDeletion(services, job);
    res.json({ state, step });
  });
