import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { ContentState } from '@pinecap/mobile/shared/ui';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ContentState
      icon="alert-circle-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('actions.retry'), onPress: resetErrorBoundary }}
    />
  );
}
