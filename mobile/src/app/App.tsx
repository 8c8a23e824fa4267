import { InvitationListener } from '@pinecap/mobile/features/add-friend';
import { LaunchCounter } from '@pinecap/mobile/features/show-ads';
import { type AppServices, ServicesContext } from '@pinecap/mobile/shared/platform';
import { useColors } from '@pinecap/mobile/shared/theme';
import { ToastHost } from '@pinecap/mobile/shared/ui';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './CrashScreen';
import { OfflineFrame } from './OfflineFrame';
import { DeviceProviders } from './providers/DeviceProviders';
import { SessionRouter } from './SessionRouter';

export function App({ services }: { services: AppServices }) {
  const colors = useColors();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <DeviceProviders>
                <InvitationListener />
                <LaunchCounter />
                <OfflineFrame>
                  <SessionRouter />
                </OfflineFrame>
              </DeviceProviders>
            </ErrorBoundary>
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
