import { hasPro } from '#rules/entitlement.js';
import { currentSubscription } from './mirror.js';

export async function entitlementOf(services, userId) {
  const subscription = await currentSubscription(services, userId);
  if (!subscription) {
    return { userId, pro: false, state: 'none', productId: null, expiresAt: null, inTrial: false };
  }
  const expiresAt = subscription.expiresAt.toISOString();
  const pro = hasPro({ pro: subscription.state !== 'expired', expiresAt }, services.now().getTime());
  const state = pro ? subscription.state : 'expired';
  return { userId, pro, state, productId: subscription.productId, expiresAt, inTrial: state === 'trial' };
}
