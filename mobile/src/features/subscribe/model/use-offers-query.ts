import { useAccount } from '@pinecap/mobile/entities/account';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';

/** An offer has the trial only when the store grants it and the account has not had one. */
export function useOffersQuery() {
  const { billing } = useServices();
  const { trialUsed } = useAccount();
  return useQuery({
    queryKey: ['billing', 'offers'],
    queryFn: () => billing.listOffers(),
    select: (offers) =>
      offers.map((offer) => ({ ...offer, hasTrial: offer.hasTrial && !trialUsed })),
  });
}
