import type { StorybookConfig } from '@storybook/react-native-web-vite';
import { mergeConfig } from 'vite';

const config: StorybookConfig = {
  stories: ['../../mobile/src/**/*.stories.tsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  framework: {
    name: '@storybook/react-native-web-vite',
    options: { modulesToTranspile: ['@gorhom'] },
  },
  // Some Expo packages re-export types as if they were values.
  viteFinal: (viteConfig) =>
    mergeConfig(viteConfig, {
      optimizeDeps: { rolldownOptions: { shimMissingExports: true } },
      build: { rolldownOptions: { shimMissingExports: true } },
    }),
};

export default config;
