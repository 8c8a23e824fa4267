import type { SharedSpot } from '@pinecap/contracts/friends';
import { useCaptions } from '@pinecap/mobile/features/browse-community';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import type { PagedQuery } from '@pinecap/mobile/shared/paging';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Avatar, SectionHeader, Skeleton, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { ScrollView, View } from 'react-native';

const MAX_SPOT_COUNT = 10;

export function WallStrip({ query }: { query: PagedQuery<SharedSpot> }) {
  const styles = useStyles();
  const { t } = useTranslation('finds');
  const navigation = useAppNavigation();
  const { formatSpotCaption } = useCaptions();
  const spots = query.data;
  // The feed below explains a failed or paused request.
  if (!spots && (query.isError || query.isPaused)) return null;
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('wall.title')}
        action={{ label: t('wall.seeAll'), onPress: () => navigation.navigate('Wall') }}
      />
      {!spots && <Skeleton rowCount={1} />}
      {spots?.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('wall.emptyMessage')}
        </Text>
      )}
      {spots && spots.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        >
          {spots.slice(0, MAX_SPOT_COUNT).map((spot) => (
            <Touchable
              key={spot.id}
              onPress={() => navigation.navigate('SharedSpot', { spotId: spot.id })}
              style={styles.card}
            >
              <Avatar icon="map-marker" />
              <View style={styles.texts}>
                <Text variant="label" numberOfLines={1}>
                  {spot.name}
                </Text>
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {formatSpotCaption(spot)}
                </Text>
              </View>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  strip: { marginHorizontal: -spacing.page },
  cards: { gap: 10, paddingHorizontal: spacing.page },
  card: {
    minWidth: 200,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  texts: { flexShrink: 1 },
}));
