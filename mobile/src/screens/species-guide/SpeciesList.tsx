import type { Edibility } from '@pinecap/contracts/species';
import { type Catalog, EdibilityNotice, searchSpecies } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { ContentState, Notice, SectionHeader, useBottomInset } from '@pinecap/mobile/shared/ui';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EssentialSpecies } from './EssentialSpecies';
import { GuideRow } from './GuideRow';

interface SpeciesListProps {
  catalog: Catalog;
  searchText: string;
  edibility: Edibility | undefined;
  onClearSearch: () => void;
  onClearFilter: () => void;
}

export function SpeciesList({
  catalog,
  searchText,
  edibility,
  onClearSearch,
  onClearFilter,
}: SpeciesListProps) {
  const { t } = useTranslation('species');
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList>(null);
  const matches = useMemo(
    () => searchSpecies(catalog.searchIndex, searchText),
    [catalog, searchText],
  );
  const visibleMatches = useMemo(
    () => matches.filter(({ species }) => !edibility || species.edibility === edibility),
    [matches, edibility],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, edibility]);

  const emptyStateProps =
    edibility && matches.length > 0
      ? {
          message: t('guide.filteredOutMessage', { filter: t(`guide.filters.${edibility}`) }),
          action: { label: t('guide.filteredOutAction'), onPress: onClearFilter },
        }
      : {
          message: t('guide.emptyMessage'),
          action: { label: t('guide.emptyAction'), onPress: onClearSearch },
        };

  return (
    <FlatList
      ref={listRef}
      data={visibleMatches}
      keyExtractor={({ species }) => species.scientific}
      renderItem={({ item }) => <GuideRow {...item} />}
      ListHeaderComponent={
        visibleMatches.length > 0 ? (
          <View style={styles.header}>
            {edibility ? (
              <EdibilityNotice edibility={edibility} />
            ) : (
              <Notice
                icon="shield-alert-outline"
                message={`${t('warning')} ${t('guide.unlabelledHint')}`}
              />
            )}
            {!edibility && searchText === '' && <EssentialSpecies catalog={catalog} />}
            <SectionHeader title={t('guide.count', { count: visibleMatches.length })} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <ContentState icon="magnify" title={t('guide.emptyTitle')} {...emptyStateProps} />
      }
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.page },
  header: { gap: spacing.sm },
});
