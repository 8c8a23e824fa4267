import { useQuota } from '@pinecap/mobile/entities/analysis';
import {
  useSavePhoto,
  useSaveRecoveredPhoto,
  WaitingPhotos,
} from '@pinecap/mobile/features/identify-photo';
import { PhotoPicker } from '@pinecap/mobile/features/pick-photo';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import type { PhotoSource, StoredPhoto } from '@pinecap/mobile/shared/platform';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Card, Notice, Screen, showToast, Tag, Text } from '@pinecap/mobile/shared/ui';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AnatomyDrawing } from './AnatomyDrawing';
import { RecentAnalyses } from './RecentAnalyses';
import { Shortcuts } from './Shortcuts';

/** Below this window width, the tip needs a smaller font to fit on one line. */
const NARROW_WINDOW_WIDTH = 350;

export function IdentifyScreen() {
  const { t } = useTranslation(['identify', 'common']);
  const navigation = useAppNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isOnline = useIsOnline();
  const quota = useQuota({ isEnabled: useIsFocused() });
  const savePhoto = useSavePhoto();
  useSaveRecoveredPhoto();

  function submitPhoto(photo: StoredPhoto, source: PhotoSource) {
    savePhoto(
      { photo, source },
      {
        onSuccess(submissionId) {
          if (isOnline) navigation.navigate('Analysis', { submissionId });
          else showToast(t('waiting.saved'));
        },
      },
    );
  }

  function renderAvailability() {
    if (!isOnline) {
      return (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('common:needsInternet')}
          message={t('offlineHint')}
        />
      );
    }
    if (quota?.remaining === 0) {
      return (
        <Notice
          tone="warning"
          icon="weather-night"
          title={t('failures.quota_exceeded.title', { limit: quota.limit })}
          message={t('quota.limitHint')}
        />
      );
    }
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t('adHint')}
      </Text>
    );
  }

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.Identify')}
      headerAction={isOnline && quota && <Tag tone="accent" label={t('quota.remaining', quota)} />}
    >
      <Card tone="accent" style={styles.card}>
        <AnatomyDrawing />
        <Text role="heading" variant={isNarrow ? 'subheading' : 'heading'} align="center">
          {t('tip.title')}
        </Text>
        <PhotoPicker onPhoto={submitPhoto} />
        {renderAvailability()}
      </Card>
      <Notice icon="shield-alert-outline" message={t('common:standingNotice')} />
      <WaitingPhotos />
      <Shortcuts />
      <RecentAnalyses />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
