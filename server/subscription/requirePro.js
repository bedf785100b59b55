import { ApiError } from '../http/errors.js';
import { entitlementOf } from './entitlement.js';

/** Goes after `requireSession`. */
export const requirePro = (services) => async (req, res, next) => {
  const { pro } = await entitlementOf(services, req.userId);
  if (!pro) throw new ApiError(402, 'pro_required');
  next();
};
