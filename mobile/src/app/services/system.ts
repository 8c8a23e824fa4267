import type { SystemService } from '@pinecap/mobile/shared/platform';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Share } from 'react-native';

export const system: SystemService = {
  getLocale() {
    const [{ regionCode, measurementSystem }] = getLocales();
    const [{ timeZone }] = getCalendars();
    return { regionCode, timeZone, unitSystem: measurementSystem === 'us' ? 'imperial' : 'metric' };
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  subscribeToLinks(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
