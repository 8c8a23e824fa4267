import { RecoverAccountScreen } from '@pinecap/mobile/screens/recover-account';
import type { SignInRoutes } from '@pinecap/mobile/shared/navigation';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { NavigationRoot } from './NavigationRoot';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator({ startScreen }: { startScreen: ComponentType }) {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={startScreen} />
        <Stack.Screen name="RecoverAccount" component={RecoverAccountScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
