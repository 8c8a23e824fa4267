import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { ContentState, QueryState } from '@pinecap/mobile/shared/ui';
import { useCatalog } from '../api/species.queries';

/** Replaces a page whose species is not in the catalog, or whose catalog has not arrived. */
export function MissingSpeciesState() {
  const { t } = useTranslation('species');
  const navigation = useAppNavigation();
  const { query } = useCatalog();
  if (!query.data) return <QueryState query={query} skeletonRowHeight={120} />;
  return (
    <ContentState
      icon="magnify"
      title={t('page.missingTitle')}
      message={t('page.missingMessage')}
      action={{ label: t('page.missingAction'), onPress: () => navigation.popTo('SpeciesGuide') }}
    />
  );
}
