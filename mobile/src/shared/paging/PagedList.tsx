import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Notice, QueryState, Skeleton, useBottomInset } from '@pinecap/mobile/shared/ui';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PagedQuery } from './paged-query';
import { useRefreshControl } from './use-refresh-control';

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  skeletonRowHeight?: number;
  /** The height of a control that floats over the end of the list. */
  overlayHeight?: number;
  /** Refreshes the content of `header` on a pull. */
  onRefresh?: () => Promise<unknown>;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeletonRowHeight,
  overlayHeight = 0,
  onRefresh,
}: PagedListProps<Item>) {
  const paddingBottom = useBottomInset() + overlayHeight + spacing.lg;
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        header || query.isRefetchError ? (
          <View style={styles.header}>
            {header}
            {query.isRefetchError && <RetryNotice error={query.error} onRetry={query.refetch} />}
          </View>
        ) : null
      }
      ListEmptyComponent={
        query.data ? emptyState : <QueryState query={query} skeletonRowHeight={skeletonRowHeight} />
      }
      ListFooterComponent={query.hasNextPage ? <NextPageState query={query} /> : null}
    />
  );
}

function NextPageState<Item>({ query }: { query: PagedQuery<Item> }) {
  const { t } = useTranslation();
  if (query.isPaused)
    return (
      <Notice icon="cloud-off-outline" title={t('needsInternet')} message={t('offlineHint')} />
    );
  if (query.isFetchNextPageError && !query.isFetching)
    return <RetryNotice error={query.error} onRetry={query.fetchNextPage} />;
  return <Skeleton rowCount={1} />;
}

function RetryNotice({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.page },
  header: { gap: spacing.md },
});
