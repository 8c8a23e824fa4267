import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fontAssets, spacing, useColors } from '@pinecap/mobile/shared/theme';
import { iconFontAssets } from '@pinecap/mobile/shared/ui';
import type { Preview } from '@storybook/react-native-web-vite';
import { loadAsync as loadFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

function PhoneFrame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView
      style={{ width: 390, minHeight: 640, backgroundColor: useColors().background }}
    >
      <SafeAreaProvider style={{ gap: spacing.md, padding: spacing.page }}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const preview: Preview = {
  loaders: [() => loadFonts({ ...fontAssets, ...iconFontAssets })],
  decorators: [
    (Story) => (
      <PhoneFrame>
        <Story />
      </PhoneFrame>
    ),
  ],
};

export default preview;
