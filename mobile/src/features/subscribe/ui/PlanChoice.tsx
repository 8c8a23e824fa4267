import type { Plan } from '@pinecap/contracts/subscriptions';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { PlanOffer } from '@pinecap/mobile/shared/platform';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Button, RadioRow, Text } from '@pinecap/mobile/shared/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export interface PlanChoiceProps {
  offers: PlanOffer[];
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (offer: PlanOffer) => void;
  /** Shown next to the button, where it is in view after a press. */
  notice: ReactNode;
}

export function PlanChoice({
  offers,
  isPurchasing,
  isDisabled,
  onPurchase,
  notice,
}: PlanChoiceProps) {
  const { t } = useTranslation(['subscription', 'common']);
  const isOnline = useIsOnline();
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers[0];
  if (!selectedOffer) return null;

  const { plan, price, hasTrial } = selectedOffer;
  const recurringPrice = t(`recurringPrice.${plan}`, { price });
  const actionLabel = t(hasTrial ? 'startTrial' : 'subscribe');
  return (
    <>
      <View role="radiogroup" aria-label={t('planChoice')} style={styles.plans}>
        {offers.map((offer) => (
          <RadioRow
            key={offer.plan}
            title={t(`plans.${offer.plan}`)}
            subtitle={offer.hasTrial ? t('trial') : undefined}
            trailing={
              <Text variant="bodySmallStrong">
                {t(`price.${offer.plan}`, { price: offer.price })}
              </Text>
            }
            isSelected={offer === selectedOffer}
            isDisabled={isPurchasing}
            onSelect={() => setSelectedPlan(offer.plan)}
          />
        ))}
      </View>
      {notice}
      <Button
        label={isOnline ? actionLabel : t('common:needsInternet')}
        isLoading={isPurchasing}
        isDisabled={isDisabled || !isOnline}
        onPress={() => onPurchase(selectedOffer)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(hasTrial ? 'trialTerms' : 'renewalTerms', { recurringPrice })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.md, marginBottom: spacing.xs } });
