import { useAccount } from '@pinecap/mobile/entities/account';
import { useIsPro } from '@pinecap/mobile/entities/subscription';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Row } from '@pinecap/mobile/shared/ui';
import { useOffersQuery } from '../model/use-offers-query';

export function SubscriptionRow() {
  const { t } = useTranslation('subscription');
  const { navigate } = useAppNavigation();
  const isPro = useIsPro(useAccount());
  const hasTrial = useOffersQuery().data?.some((offer) => offer.hasTrial);
  const offerText = t(hasTrial ? 'row.trial' : 'row.free');
  return (
    <Row
      tone="accent"
      icon="star-four-points-outline"
      title={t('title')}
      subtitle={isPro ? t('row.pro') : offerText}
      hasChevron
      onPress={() => navigate('Subscription')}
    />
  );
}
