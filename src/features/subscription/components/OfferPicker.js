import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { yearlySaving } from '#rules/entitlement.js';
import { ActionButton, AppText, FailureNotice, Glyph, Touch } from '@/shared/components';
import { useTask } from '@/shared/hooks';
import { arrange, panel, space, tone } from '@/shared/theme';
import { joinFacts, showPercent } from '@/shared/utils';
import { useSession } from '@/storage';
import { describePrice } from '../hooks/useOffers';
import { askStore } from '../services/askStore';

export function OfferPicker({ offers }) {
  const { t } = useTranslation();
  const { entitlement, values } = useSession();
  const [productId, setProductId] = useState(null);
  const chosen = offers.find((offer) => offer.productId === productId) ?? offers[0];
  const saving = yearlySaving(offers);
  const terms = { days: chosen.trialDays, price: describePrice(chosen) };
  const start = chosen.trialDays > 0 ? 'trial' : 'paid';

  const buy = useTask(async () => {
    // A payment that completes later, or after the app was killed, arrives as a store event.
    await values.set('purchaseStarted', true);
    const receipt = await askStore((billing) => billing.purchase(chosen.productId), 'purchase_failed');
    if (receipt) await entitlement.redeem(receipt);
  });

  return (
    <>
      <View role="radiogroup" aria-label={t('subscription.title')} style={styles.offers}>
        {offers.map((offer) => (
          <Touch
            key={offer.productId}
            role="radio"
            aria-checked={offer === chosen}
            style={[styles.offer, offer === chosen && styles.chosen]}
            onPress={() => setProductId(offer.productId)}
          >
            <View style={styles.texts}>
              <AppText look="label">
                {joinFacts(
                  t(`subscription.period.${offer.period}`),
                  offer.period === 'year' &&
                    saving > 0 &&
                    t('subscription.saving', { share: showPercent(saving) }),
                )}
              </AppText>
              <AppText look="figure">{describePrice(offer)}</AppText>
            </View>
            {offer === chosen && <Glyph name="check" color="held" />}
          </Touch>
        ))}
      </View>
      <FailureNotice failure={buy.failure} />
      <ActionButton label={t(`subscription.buy.${start}`, terms)} busy={buy.busy} onPress={buy.run} />
      <AppText look="caption" centred>
        {t(`subscription.terms.${start}`, terms)} {t('subscription.terms.renewal')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  offers: { gap: space.sm },
  offer: { ...panel.card, ...arrange.row, paddingHorizontal: space.lg, paddingVertical: space.md },
  chosen: { borderColor: tone.held },
  texts: { flex: 1 },
});
