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
import { Card, Notice, Row, Screen, showToast, Tag, Text } from '@pinecap/mobile/shared/ui';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AnatomyDrawing } from './AnatomyDrawing';
import { RecentAnalyses } from './RecentAnalyses';

export function IdentifyScreen() {
  const { t } = useTranslation(['identify', 'common']);
  const navigation = useAppNavigation();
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
        <Text role="heading" variant="heading" align="center">
          {t('tip.title')}
        </Text>
        <PhotoPicker onPhoto={submitPhoto} />
        {renderAvailability()}
      </Card>
      <Notice icon="shield-alert-outline" message={t('common:standingNotice')} />
      <WaitingPhotos />
      <RecentAnalyses />
      <Row
        hasChevron
        icon="book-open-page-variant-outline"
        title={t('guide.title')}
        subtitle={t('guide.subtitle')}
        onPress={() => navigation.navigate('SpeciesGuide')}
      />
      <Row
        hasChevron
        icon="phone-alert-outline"
        title={t('help.link')}
        subtitle={t('help.linkSubtitle')}
        onPress={() => navigation.navigate('PoisoningHelp')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
