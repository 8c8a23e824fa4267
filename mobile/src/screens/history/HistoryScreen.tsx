import type { Analysis } from '@pinecap/contracts/analyses';
import { AnalysisRow, useAnalysisHistory } from '@pinecap/mobile/entities/analysis';
import { DeleteAnalysisSheet } from '@pinecap/mobile/features/delete-analysis';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import {
  ContentState,
  Notice,
  QueryState,
  Screen,
  Skeleton,
  useBottomInset,
} from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

export function HistoryScreen() {
  const { t } = useTranslation(['identify', 'common']);
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const { analyses, query } = useAnalysisHistory();
  const [analysisToDelete, setAnalysisToDelete] = useState<Analysis | null>(null);
  const closeSheet = () => setAnalysisToDelete(null);
  const hasAnalyses = Boolean(analyses?.length);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isPaused) return <Notice icon="cloud-off-outline" message={t('history.offline')} />;
    if (query.isFetchingNextPage) return <Skeleton rowCount={1} />;
    if (!query.isError) return null;
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(query.error)}
        action={{ label: t('common:actions.retry'), onPress: () => retry() }}
      />
    );
  }

  const emptyState = (
    <ContentState
      icon="history"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{ label: t('history.emptyAction'), onPress: () => navigation.goBack() }}
    />
  );

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <FlatList
        data={analyses}
        renderItem={({ item }) => (
          <AnalysisRow
            analysis={item}
            onPress={() => navigation.navigate('Result', { analysisId: item.id })}
            onDelete={() => setAnalysisToDelete(item)}
          />
        )}
        ListHeaderComponent={
          hasAnalyses ? (
            <Notice icon="shield-alert-outline" message={t('common:standingNotice')} />
          ) : null
        }
        ListEmptyComponent={analyses ? emptyState : <QueryState query={query} />}
        ListFooterComponent={hasAnalyses ? renderFooter() : null}
        onEndReached={loadNextPage}
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset + spacing.lg }]}
      />
      {analysisToDelete && (
        <DeleteAnalysisSheet
          analysis={analysisToDelete}
          onCancel={closeSheet}
          onDeleted={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.page },
});
