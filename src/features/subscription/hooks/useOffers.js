import { useQuery } from '@tanstack/react-query';
import { toCents } from '#rules/money.js';
import { i18n } from '@/shared/copy';
import { showMoney } from '@/shared/utils';
import { askStore } from '../services/askStore';

export const useOffers = () =>
  useQuery({ queryKey: ['offers'], queryFn: () => askStore((billing) => billing.getOffers()) });

export const describePrice = ({ price, currency, period }) =>
  i18n.t(`subscription.per.${period}`, { price: showMoney(toCents(price), currency) });
