import type { SystemService } from '@pinecap/mobile/shared/platform';
import { showToast } from '@pinecap/mobile/shared/ui';

export const browserSystem: SystemService = {
  getLocale() {
    const regionCode = new Intl.Locale(navigator.language).region ?? null;
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return { regionCode, timeZone, unitSystem: regionCode === 'US' ? 'imperial' : 'metric' };
  },
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('The preview has no share sheet, so the message was copied');
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    showToast('On a phone, this opens the system settings');
  },
  /** `?link=pinecap://…` simulates a launch from that link. */
  subscribeToLinks(listener) {
    const link = new URLSearchParams(window.location.search).get('link');
    if (link) listener(link);
    return () => undefined;
  },
};
