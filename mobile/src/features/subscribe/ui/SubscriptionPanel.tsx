import { useAccount } from '@pinecap/mobile/entities/account';
import { useIsPro, useSubscriptionQuery } from '@pinecap/mobile/entities/subscription';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Notice, QueryState, TextButton } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import { useOffersQuery } from '../model/use-offers-query';
import { type PurchaseProblem, usePurchaseFlow } from '../model/use-purchase-flow';
import { ActivePlanRow } from './ActivePlanRow';
import { ManageButton } from './ManageButton';
import { PlanChoice, type PlanChoiceProps } from './PlanChoice';

const TONE_BY_PROBLEM: Record<PurchaseProblem, 'info' | 'warning' | 'danger'> = {
  cancelled: 'info',
  nothing_to_restore: 'info',
  pending: 'warning',
  already_owned: 'warning',
  unconfirmed: 'warning',
  failed: 'danger',
  restore_failed: 'danger',
};

export function SubscriptionPanel() {
  const { t } = useTranslation('subscription');
  const account = useAccount();
  const isPro = useIsPro(account);
  const { problem, purchase, restore } = usePurchaseFlow();

  if (isPro && account.proUntil) {
    return (
      <>
        <ActivePlanRow proUntil={account.proUntil} />
        <ManageButton />
      </>
    );
  }

  const isRestoreProblem = problem === 'nothing_to_restore' || problem === 'restore_failed';
  const notice = problem && (
    <Notice
      tone={TONE_BY_PROBLEM[problem]}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
    />
  );
  return (
    <>
      <PlanOffers
        isPurchasing={purchase.isPending}
        isDisabled={restore.isPending}
        onPurchase={purchase.mutate}
        notice={!isRestoreProblem && notice}
      />
      {isRestoreProblem && notice}
      <View style={styles.links}>
        <TextButton
          label={t('restore')}
          isDisabled={purchase.isPending || restore.isPending}
          onPress={restore.mutate}
        />
        <ManageButton />
      </View>
    </>
  );
}

/** Sells nothing unless the server can verify the purchases of this phone's store. */
function PlanOffers(props: Omit<PlanChoiceProps, 'offers'>) {
  const { t } = useTranslation('subscription');
  const { billing } = useServices();
  const statusQuery = useSubscriptionQuery();
  const offersQuery = useOffersQuery();

  if (!statusQuery.data) return <QueryState query={statusQuery} skeletonRowCount={3} />;
  if (statusQuery.data.subscription?.state === 'suspended') {
    return <Notice tone="warning" title={t('suspended.title')} message={t('suspended.message')} />;
  }
  if (!statusQuery.data.stores.includes(billing.store) || offersQuery.data?.length === 0) {
    return <Notice title={t('unavailable.title')} message={t('unavailable.message')} />;
  }
  if (!offersQuery.data) return <QueryState query={offersQuery} skeletonRowCount={3} />;
  return <PlanChoice offers={offersQuery.data} {...props} />;
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
