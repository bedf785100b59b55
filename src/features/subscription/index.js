export { ProGate } from './components/Paywall';
export { SubscriptionCard } from './components/SubscriptionCard';
export { useEntitlementUpdates } from './hooks/useEntitlementUpdates';
export { PaywallScreen } from './screens/PaywallScreen';
