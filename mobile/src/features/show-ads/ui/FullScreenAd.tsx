import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useIsAppActive } from '@pinecap/mobile/shared/lib';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Button, IconButton, Tag, Text, useBackButton } from '@pinecap/mobile/shared/ui';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AdPresentation } from '../model/full-screen-ad';
import { useShownAd } from '../model/use-shown-ad';
import { ReportAdSheet } from './ReportAdSheet';

export function FullScreenAd({ ad, finish }: AdPresentation) {
  const styles = useStyles();
  const { t } = useTranslation('ads');
  const insets = useSafeAreaInsets();
  const isAppActive = useIsAppActive();
  const { openLink } = useShownAd(ad);
  const [hasSound, setHasSound] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isVideo = ad.placement === 'video';
  const closeAd = () => finish('closed_early');
  useBackButton(closeAd);

  return (
    <>
      <StatusBar style="auto" />
      <View
        role="dialog"
        aria-modal={!isReporting}
        aria-label={t('attribution', { advertiser: ad.advertiser })}
        style={[
          styles.screen,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.header}>
          <Tag
            tone="accent"
            label={
              remainingSeconds > 0 ? t('countdown', { seconds: remainingSeconds }) : t('label')
            }
            style={styles.label}
          />
          {isVideo && (
            <IconButton
              icon={hasSound ? 'volume-high' : 'volume-off'}
              label={t(hasSound ? 'soundOff' : 'soundOn')}
              onPress={() => setHasSound(!hasSound)}
            />
          )}
          <IconButton
            icon="flag-outline"
            label={t('report.action')}
            onPress={() => setIsReporting(true)}
          />
          <IconButton
            variant="primary"
            icon="close"
            label={t('close')}
            onPress={closeAd}
            style={styles.closeButton}
          />
        </View>
        <View style={styles.media}>
          <ad.Media
            isPaused={isReporting || !isAppActive}
            hasSound={hasSound}
            onProgress={(seconds) => setRemainingSeconds(Math.ceil(seconds))}
            onEnd={() => finish('completed')}
            onError={() => finish('failed')}
          />
        </View>
        <View>
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {ad.headline}
          </Text>
          <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {ad.advertiser}
          </Text>
        </View>
        <Button variant="secondary" icon="open-in-new" label={t('learnMore')} onPress={openLink} />
        {!isVideo && <Button label={t('continue')} onPress={closeAd} />}
      </View>
      <ReportAdSheet
        adId={ad.id}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        onReported={closeAd}
      />
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
  closeButton: { width: 48, height: 48 },
  media: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.media },
}));
