export { ProGate } from './components/Paywall';
export { SubscriptionCard } from './components/SubscriptionCard';
export { TrialNotice } from './components/TrialNotice';
export { useEntitlementUpdates } from './hooks/useEntitlementUpdates';
export { PaywallScreen } from './screens/PaywallScreen';
