import { useSubscriptionQuery } from '@pinecap/mobile/entities/subscription';
import { formatDate, useTranslation } from '@pinecap/mobile/shared/i18n';
import { Row } from '@pinecap/mobile/shared/ui';

export function ActivePlanRow({ proUntil }: { proUntil: string }) {
  const { t } = useTranslation('subscription');
  const subscription = useSubscriptionQuery().data?.subscription;
  const date = formatDate(proUntil);

  function describePeriod(): string {
    if (subscription?.state !== 'active') return t('active.until', { date });
    const values = { plan: t(`plans.${subscription.plan}`), date };
    if (!subscription.willRenew) return t('active.ends', values);
    return t(subscription.isTrial ? 'active.trial' : 'active.renews', values);
  }

  return (
    <Row
      tone="accent"
      icon="star-four-points"
      title={t('active.title')}
      subtitle={describePeriod()}
    />
  );
}
