import { OnboardingScreen } from '@pinecap/mobile/screens/onboarding';
import { useSession } from '@pinecap/mobile/shared/session';
import { RootNavigator } from './navigation/RootNavigator';
import { AccountProviders } from './providers/AccountProviders';

export function SessionRouter() {
  const { credentials } = useSession();
  if (!credentials) return <OnboardingScreen />;
  return (
    <AccountProviders key={credentials.token} credentials={credentials}>
      <RootNavigator />
    </AccountProviders>
  );
}
