import { createQueryClient } from '@pinecap/mobile/shared/api';
import { useLoadedValue } from '@pinecap/mobile/shared/lib';
import { type AppServices, useServices } from '@pinecap/mobile/shared/platform';
import { loadSession, SessionProvider } from '@pinecap/mobile/shared/session';
import {
  createDeviceStorage,
  DevicePreferencesContext,
  loadPreferences,
} from '@pinecap/mobile/shared/storage';
import { fontAssets } from '@pinecap/mobile/shared/theme';
import { iconFontAssets } from '@pinecap/mobile/shared/ui';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

async function loadDeviceState({ storage, secureStorage }: AppServices) {
  const [preferences, session] = await Promise.all([
    loadPreferences(createDeviceStorage(storage)),
    loadSession(secureStorage),
    loadFonts({ ...fontAssets, ...iconFontAssets }),
  ]);
  hideSplashScreen();
  return { preferences, session };
}

/** Provides the state that exists with or without an account. It waits for no network call. */
export function DeviceProviders({ children }: { children: ReactNode }) {
  const services = useServices();
  const state = useLoadedValue(() => loadDeviceState(services));
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (!state) return null;
  return (
    <DevicePreferencesContext value={state.preferences}>
      <SessionProvider session={state.session}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SessionProvider>
    </DevicePreferencesContext>
  );
}
