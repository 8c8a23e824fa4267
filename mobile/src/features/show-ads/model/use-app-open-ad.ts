import { useAccount } from '@pinecap/mobile/entities/account';
import { useIsPro } from '@pinecap/mobile/entities/subscription';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useEffect, useEffectEvent } from 'react';
import { presentAd, useFullScreenAdStore } from './full-screen-ad';
import { loadAdWithTimeout } from './load-ad';

export function useAppOpenAd(): void {
  const { ads } = useServices();
  const navigation = useAppNavigation();
  const isPro = useIsPro(useAccount());
  const isDue = useFullScreenAdStore((state) => state.isAppOpenAdDue);

  const showAd = useEffectEvent(async () => {
    useFullScreenAdStore.setState({ isAppOpenAdDue: false });
    if (isPro) return;
    const ad = await loadAdWithTimeout(ads, 'app_open');
    if (!ad) return;
    // The user can reach the poisoning help while the ad loads, and no ad may cover it.
    const isHelpOpen = navigation.getState()?.routes.some(({ name }) => name === 'PoisoningHelp');
    if (isHelpOpen) ad.release();
    else await presentAd(ad);
  });

  useEffect(() => {
    if (isDue) void showAd();
  }, [isDue]);
}
