import { useQuery } from '@tanstack/react-query';
import { toCents } from '#rules/money.js';
import { Failure } from '@/shared/api';
import { i18n } from '@/shared/copy';
import { showMoney } from '@/shared/utils';
import { askStore } from '../services/askStore';

async function fetchOffers() {
  const offers = await askStore((billing) => billing.getOffers());
  if (offers.length === 0) throw new Failure('store_unavailable');
  return offers;
}

export const useOffers = () => useQuery({ queryKey: ['offers'], queryFn: fetchOffers });

export const describePrice = ({ price, currency, period }) =>
  i18n.t(`subscription.per.${period}`, { price: showMoney(toCents(price), currency) });
