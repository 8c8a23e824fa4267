import { OnboardingScreen } from '@pinecap/mobile/screens/onboarding';
import { SignedOutScreen } from '@pinecap/mobile/screens/signed-out';
import { useSession } from '@pinecap/mobile/shared/session';
import { RootNavigator } from './navigation/RootNavigator';
import { SignInNavigator } from './navigation/SignInNavigator';
import { AccountProviders } from './providers/AccountProviders';

export function SessionRouter() {
  const { credentials, isTokenRefused } = useSession();
  if (!credentials) return <SignInNavigator startScreen={OnboardingScreen} />;
  return (
    <AccountProviders key={credentials.token} credentials={credentials}>
      {isTokenRefused ? <SignInNavigator startScreen={SignedOutScreen} /> : <RootNavigator />}
    </AccountProviders>
  );
}
