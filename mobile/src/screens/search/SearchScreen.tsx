import { RecentSearches, SearchResults, useMapSearch } from '@pinecap/mobile/features/search-map';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, spacing } from '@pinecap/mobile/shared/theme';
import { IconButton, SearchField, useBottomInset } from '@pinecap/mobile/shared/ui';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function SearchScreen() {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'common']);
  const navigation = useAppNavigation();
  const { mapCenter } = useRouteParams<'Search'>();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const search = useMapSearch((target) => {
    Keyboard.dismiss();
    navigation.popTo('Tabs', { screen: 'Map', params: { target } });
  });

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.screen}>
      <View style={[styles.header, { marginTop: topInset }]}>
        <IconButton
          icon="chevron-left"
          label={t('common:actions.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.field}>
          <SearchField
            autoFocus
            label={t('fieldLabel')}
            placeholder={t('placeholder')}
            value={search.text}
            onChangeText={search.changeText}
            onSubmitEditing={search.submitText}
          />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      >
        {search.text.trim() === '' ? (
          <RecentSearches mapCenter={mapCenter} onSelect={search.selectResult} />
        ) : (
          <SearchResults
            query={search.text.trim()}
            input={search.input}
            mapCenter={mapCenter}
            onSelect={search.selectResult}
            onClear={() => search.changeText('')}
          />
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  field: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.page,
  },
}));
