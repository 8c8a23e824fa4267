import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useColors } from '@pinecap/mobile/shared/theme';
import { ContentState, Notice, SectionHeader, Skeleton } from '@pinecap/mobile/shared/ui';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ResultListProps } from '../model/search-result';
import { usePlaceSearch } from '../model/use-place-search';
import { Footnote } from './Footnote';
import { ResultRows } from './ResultRows';

interface PlaceSectionProps extends ResultListProps {
  query: string;
  hasSpotMatches: boolean;
  onClear: () => void;
}

export function PlaceSection({ query, hasSpotMatches, onClear, ...listProps }: PlaceSectionProps) {
  const { t } = useTranslation(['search', 'common']);
  const colors = useColors();
  const search = usePlaceSearch(query, listProps.mapCenter);

  if (search.status === 'empty') {
    if (hasSpotMatches) return null;
    return (
      <ContentState
        icon="magnify"
        title={t('nothingFound.title')}
        message={t('nothingFound.message')}
        action={{ label: t('nothingFound.action'), onPress: onClear }}
      />
    );
  }

  return (
    <>
      <View>
        <SectionHeader title={t('sections.places')} />
        {search.status === 'found' && search.isOutdated && (
          <ActivityIndicator
            aria-label={t('common:loading')}
            color={colors.accent}
            style={styles.spinner}
          />
        )}
      </View>
      {search.status === 'loading' && <Skeleton rowCount={3} />}
      {search.status === 'offline' && (
        <Notice
          icon="cloud-off-outline"
          title={t('common:needsInternet')}
          message={t('offlineHint')}
        />
      )}
      {search.status === 'failed' && (
        <Notice
          tone="warning"
          title={t('placesFailed')}
          message={getErrorMessage(search.error)}
          action={{ label: t('common:actions.retry'), onPress: search.retry }}
        />
      )}
      {search.status === 'found' && (
        <>
          <ResultRows
            results={search.places.map((place) => ({ type: 'place', place }))}
            {...listProps}
          />
          <Footnote>{t('pasteHint')}</Footnote>
          <Footnote>{t('credit')}</Footnote>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', right: 0, bottom: 0 },
});
