import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type LoadedAd, useServices } from '@pinecap/mobile/shared/platform';
import { showToast } from '@pinecap/mobile/shared/ui';
import { useEffect } from 'react';

/** Counters are best effort: a lost event must not disturb the user. */
function ignoreError(): void {}

/** Counts one view of `ad`, releases it on unmount, and returns the handler of a tap on it. */
export function useShownAd(ad: LoadedAd) {
  const { ads, system } = useServices();
  const { t } = useTranslation('ads');

  useEffect(() => {
    ads.recordEvent(ad.id, 'view').catch(ignoreError);
    return () => ad.release();
  }, [ad, ads]);

  function openLink() {
    ads.recordEvent(ad.id, 'tap').catch(ignoreError);
    system.openUrl(ad.linkUrl).catch(() => showToast(t('linkFailed'), 'error'));
  }

  return { openLink };
}
