import type { Edibility } from '@pinecap/contracts/species';
import { useCatalog } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { QueryState, Screen, SearchField } from '@pinecap/mobile/shared/ui';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EdibilityFilter } from './EdibilityFilter';
import { SpeciesList } from './SpeciesList';

export function SpeciesGuideScreen() {
  const { t } = useTranslation('species');
  const { catalog, query } = useCatalog();
  const [searchText, setSearchText] = useState('');
  const [edibility, setEdibility] = useState<Edibility>();
  const deferredSearchText = useDeferredValue(searchText);

  if (!catalog) {
    return (
      <Screen title={t('guide.title')}>
        <QueryState query={query} skeletonRowCount={8} />
      </Screen>
    );
  }
  return (
    <Screen title={t('guide.title')} isScrollable={false}>
      <View style={styles.searchField}>
        <SearchField label={t('guide.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <EdibilityFilter value={edibility} onChange={setEdibility} />
      <SpeciesList
        catalog={catalog}
        searchText={deferredSearchText}
        edibility={edibility}
        onClearSearch={() => setSearchText('')}
        onClearFilter={() => setEdibility(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ searchField: { paddingHorizontal: spacing.page } });
