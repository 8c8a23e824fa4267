import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useColors, useIsDarkTheme } from '@pinecap/mobile/shared/theme';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function NavigationRoot({ children }: { children: ReactNode }) {
  const { background, accent } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, primary: accent } }}
    >
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
