import { useAccount } from '@pinecap/mobile/entities/account';
import { useIsPro } from '@pinecap/mobile/entities/subscription';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type LoadedAd, useServices } from '@pinecap/mobile/shared/platform';
import { createUseStyles, radii, shadows, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { IconButton, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { loadAdWithTimeout } from '../model/load-ad';
import { useShownAd } from '../model/use-shown-ad';
import { ReportAdSheet } from './ReportAdSheet';

const MAX_TEXT_SCALE = 1.3;
/** The card continues behind the tab bar, so no scrolled content shows between the two. */
const TAB_BAR_OVERLAP = 56;

/** Renders nothing for Pro users, while offline, and until a creative has loaded. */
export function AdBanner() {
  const isPro = useIsPro(useAccount());
  const isOnline = useIsOnline();
  return isOnline && !isPro ? <BannerLoader /> : null;
}

function BannerLoader() {
  const { ads } = useServices();
  const [ad, setAd] = useState<LoadedAd | null>(null);
  useEffect(() => void loadAdWithTimeout(ads, 'banner').then(setAd), [ads]);
  return ad && <Banner ad={ad} onReported={() => setAd(null)} />;
}

function Banner({ ad, onReported }: { ad: LoadedAd; onReported: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('ads');
  const { openLink } = useShownAd(ad);
  const [isReporting, setIsReporting] = useState(false);
  return (
    <View style={styles.banner}>
      <Touchable role="link" onPress={openLink} style={styles.link}>
        <View style={styles.thumbnail}>
          <ad.Media />
        </View>
        <View style={styles.texts}>
          <Text variant="bodySmallStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {ad.headline}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {t('attribution', { advertiser: ad.advertiser })}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="flag-outline"
        label={t('report.action')}
        onPress={() => setIsReporting(true)}
      />
      <ReportAdSheet
        adId={ad.id}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        onReported={onReported}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.xs,
    paddingBottom: TAB_BAR_OVERLAP,
    marginBottom: -TAB_BAR_OVERLAP,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 20,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radii.small,
  },
  texts: { flex: 1 },
}));
