import { useDistanceFormatter } from '@pinecap/mobile/entities/position';
import {
  type OwnSpot,
  searchSpots,
  SpotRow,
  useRefreshSpots,
  useSpotDownload,
} from '@pinecap/mobile/entities/spot';
import { RecoverySuggestion } from '@pinecap/mobile/features/recover-account';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { ContentState, Notice, SearchField, useBottomInset } from '@pinecap/mobile/shared/ui';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

export function SpotList({ spots }: { spots: OwnSpot[] }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const formatDistanceTo = useDistanceFormatter();
  const { refreshSpots, isRefreshing } = useRefreshSpots();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingSpots = useMemo(() => searchSpots(spots, deferredQuery), [spots, deferredQuery]);

  return (
    <>
      <View style={styles.searchField}>
        <SearchField label={t('list.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={matchingSpots}
        keyExtractor={(spot) => spot.id}
        renderItem={({ item: spot }) => (
          <SpotRow
            spot={spot}
            distanceText={formatDistanceTo(spot)}
            onPress={() => navigation.navigate('SpotDetail', { spotId: spot.id })}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {query === '' && <ListNotices spotCount={spots.length} />}
          </View>
        }
        ListEmptyComponent={
          <ContentState
            icon="magnify"
            title={t('list.noMatches')}
            message={t('list.noMatchesHint')}
            action={{ label: t('list.clearSearch'), onPress: () => setQuery('') }}
          />
        }
        windowSize={7}
        refreshing={isRefreshing}
        onRefresh={refreshSpots}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      />
    </>
  );
}

function ListNotices({ spotCount }: { spotCount: number }) {
  const { t } = useTranslation(['spots', 'common']);
  const download = useSpotDownload();
  if (download.data !== undefined || !download.isError)
    return <RecoverySuggestion spotCount={spotCount} />;
  return (
    <Notice
      tone="warning"
      message={t('list.incomplete')}
      action={{ label: t('common:actions.retry'), onPress: () => void download.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  searchField: { paddingBottom: spacing.sm, paddingHorizontal: spacing.page },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.page },
  header: { marginBottom: -spacing.xs },
});
