import type { DeviceLocale, SystemService } from '@pinecap/mobile/shared/platform';

export class FakeSystem implements SystemService {
  locale: DeviceLocale = { regionCode: 'AD', timeZone: 'Europe/Andorra', unitSystem: 'metric' };
  initialUrl: string | null = null;
  clipboardText: string | null = null;
  settingsOpenCount = 0;
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  private readonly linkListeners = new Set<(url: string) => void>();

  getLocale() {
    return this.locale;
  }

  async shareText(message: string) {
    this.sharedTexts.push(message);
  }

  async copyText(text: string) {
    this.clipboardText = text;
  }

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }

  async openSettings() {
    this.settingsOpenCount++;
  }

  subscribeToLinks(listener: (url: string) => void) {
    this.linkListeners.add(listener);
    if (this.initialUrl) listener(this.initialUrl);
    return () => void this.linkListeners.delete(listener);
  }

  emitLink(url: string): void {
    for (const listener of this.linkListeners) listener(url);
  }
}
