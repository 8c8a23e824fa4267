import type { Point } from '@pinecap/contracts/common';
import { useCoverage } from '@pinecap/mobile/entities/terrain';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, shadows, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, type IconName, Text, TextButton } from '@pinecap/mobile/shared/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getLayerStatus, SWITCHABLE_LAYERS, type SwitchableLayer } from '../model/layer-status';
import { useActiveLayers } from '../model/use-active-layers';

interface LayerStatusProps {
  center: Point;
  /** The zoom level of the tile grid, at which a tile is 256 points wide. */
  zoom: number;
}

const MAX_NOTICE_FONT_SCALE = 1.4;

/** Says why an active layer draws nothing at `center`, and credits the data that is drawn. */
export function LayerStatus({ center, zoom }: LayerStatusProps) {
  const styles = useStyles();
  const { t } = useTranslation(['layers', 'common']);
  const { activeLayers } = useActiveLayers();
  const { data: coverage, isError, isPaused, refetch } = useCoverage();

  if (!coverage) {
    if (activeLayers.length === 0 || !(isError || isPaused)) return null;
    return (
      <MapNotice icon="layers-off-outline" title={t('status.notLoaded')}>
        {isError && <TextButton label={t('common:actions.retry')} onPress={() => void refetch()} />}
      </MapNotice>
    );
  }

  const { notice, credits } = getLayerStatus(coverage, activeLayers, center, zoom);
  const formatLayers = (layers: SwitchableLayer[]) =>
    layers.length === SWITCHABLE_LAYERS.length
      ? t('status.allLayers')
      : layers.map((layer) => t(`names.${layer}`)).join(', ');

  return (
    <View style={styles.status}>
      {notice && (
        <MapNotice
          icon={notice.kind === 'noData' ? 'layers-off-outline' : 'magnify-plus-outline'}
          title={t(`status.${notice.kind}`)}
          detail={formatLayers(notice.layers)}
        />
      )}
      {credits.length > 0 && (
        <View style={styles.credit}>
          <Text variant="tag" color="onMedia" maxFontSizeMultiplier={1} style={styles.creditText}>
            {credits.join(' · ')}
          </Text>
        </View>
      )}
    </View>
  );
}

interface MapNoticeProps {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

function MapNotice({ icon, title, detail, children }: MapNoticeProps) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon name={icon} color="accent" />
      <View style={styles.texts}>
        <Text variant="bodySmallStrong" maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  status: { alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'none' },
  notice: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  texts: { flexShrink: 1 },
  credit: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.small,
    backgroundColor: colors.scrim,
  },
  creditText: { fontSize: 10, lineHeight: 14 },
}));
