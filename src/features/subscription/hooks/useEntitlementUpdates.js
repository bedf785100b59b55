import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClock } from '@/shared/hooks';
import { ports } from '@/shared/ports';
import { useDeviceValue, useSession } from '@/storage';

const RECHECK_MS = 60_000;

export function useEntitlementUpdates() {
  const { entitlement, values } = useSession();
  const known = useDeviceValue('entitlement');
  const isOverdue = useClock(
    ({ now }) => Boolean(known?.pro) && Date.parse(now) > Date.parse(known.expiresAt),
  );
  useQuery({ ...entitlement.query, refetchInterval: isOverdue && RECHECK_MS });

  useEffect(
    () =>
      ports.billing?.onStoreEvent(({ receipt }) => {
        // On a shared phone, one account's renewal must not hand its subscription to the other.
        if (!values.get('purchaseStarted') && (values.get('entitlement')?.state ?? 'none') === 'none') return;
        // A receipt that can't be sent now is kept, and goes with the next refresh.
        entitlement.redeem(receipt).catch(() => {});
      }),
    [entitlement, values],
  );
}
