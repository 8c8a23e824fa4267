import type { Point } from '@pinecap/contracts/common';
import { CoordinatesButton, useDistanceFormatter } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, shadows, spacing } from '@pinecap/mobile/shared/theme';
import { IconButton, Text } from '@pinecap/mobile/shared/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface MapCardProps {
  title: string;
  point: Point;
  onClose: () => void;
  /** Stays visible while `children` scroll. */
  actions: ReactNode;
  children: ReactNode;
}

/** A card over the map. The map stays usable while it is open. */
export function MapCard({ title, point, onClose, actions, children }: MapCardProps) {
  const styles = useStyles();
  const { t } = useTranslation(['map', 'common']);
  const distance = useDistanceFormatter()(point);
  return (
    <View role="region" aria-label={title} style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        <View style={styles.position}>
          <CoordinatesButton point={point} />
          {distance !== undefined && (
            <Text variant="bodySmall" color="textSecondary">
              {t('card.distance', { distance })}
            </Text>
          )}
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
      <IconButton
        icon="close"
        label={t('common:actions.close')}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: {
    flexShrink: 1,

    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  title: { marginRight: spacing.xxl },
  position: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actions: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
  closeButton: { position: 'absolute', top: 6, right: 6, backgroundColor: colors.background },
}));
