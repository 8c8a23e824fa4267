import type { Analysis } from '@pinecap/contracts/analyses';
import type { Page } from '@pinecap/contracts/common';
import { getErrorCode, persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useSubmissionStore } from '../model/submissions';

const ROOT_QUERY_KEY = ['analyses'];
const RECENT_QUERY_KEY = [...ROOT_QUERY_KEY, 'recent'];
const HISTORY_QUERY_KEY = [...ROOT_QUERY_KEY, 'history'];
const PAGE_SIZE = 20;
const PENDING_REFETCH_INTERVAL_MS = 2000;

type HistoryData = InfiniteData<Page<Analysis>>;

function getDetailQueryKey(analysisId: string) {
  return [...ROOT_QUERY_KEY, 'detail', analysisId];
}

function flattenPages(history: HistoryData | undefined): Analysis[] | undefined {
  return history?.pages.flatMap((page) => page.items);
}

function getRefetchInterval(analyses: (Analysis | undefined)[] = []): number | false {
  return analyses.some((analysis) => analysis?.status === 'pending') && PENDING_REFETCH_INTERVAL_MS;
}

async function fetchPage(api: AxiosInstance, cursor: string | null, signal: AbortSignal) {
  const params = { cursor, limit: PAGE_SIZE };
  return (await api.get<Page<Analysis>>('/analyses', { params, signal })).data;
}

/** Returns the newest page of analyses, which stays readable offline. */
export function useRecentAnalyses(): Analysis[] | undefined {
  const { api } = useServices();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: RECENT_QUERY_KEY,
    queryFn: async ({ signal }) => (await fetchPage(api, null, signal)).items,
    refetchInterval: ({ state }) => getRefetchInterval(state.data),
  }).data;
}

export function useAnalysisHistory() {
  const { api } = useServices();
  const recentAnalyses = useRecentAnalyses();
  const query = useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: ({ pageParam, signal }) => fetchPage(api, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) => getRefetchInterval(flattenPages(state.data)),
    // Pages from an earlier visit could hide a newer result while the phone is offline.
    gcTime: 0,
  });
  return { analyses: flattenPages(query.data) ?? recentAnalyses, query };
}

function findListedAnalysis(queryClient: QueryClient, analysisId: string): Analysis | undefined {
  return [
    ...(queryClient.getQueryData<Analysis[]>(RECENT_QUERY_KEY) ?? []),
    ...(flattenPages(queryClient.getQueryData(HISTORY_QUERY_KEY)) ?? []),
  ].find(({ id }) => id === analysisId);
}

export function useAnalysis(analysisId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailQueryKey(analysisId),
    queryFn: async ({ signal }) =>
      (await api.get<Analysis>(`/analyses/${analysisId}`, { signal })).data,
    initialData: () => findListedAnalysis(queryClient, analysisId),
    refetchInterval: ({ state }) => getRefetchInterval([state.data]),
  });
}

/** Caches a finished analysis, so that it opens without a request, also offline. */
export function cacheAnalysis(queryClient: QueryClient, analysis: Analysis): void {
  queryClient.setQueryData<Analysis[]>(RECENT_QUERY_KEY, (analyses = []) => [
    analysis,
    ...analyses.filter(({ id }) => id !== analysis.id),
  ]);
  void queryClient.invalidateQueries({ queryKey: ROOT_QUERY_KEY });
  queryClient.setQueryData(getDetailQueryKey(analysis.id), analysis);
}

export function useDeleteAnalysis() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { removeSubmissions } = useSubmissionStore();
  return useMutation({
    async mutationFn(analysisId: string) {
      try {
        await api.delete(`/analyses/${analysisId}`);
      } catch (error) {
        // An earlier request whose response was lost may have deleted it.
        if (getErrorCode(error) !== 'not_found') throw error;
      }
      await removeSubmissions((submission) => submission.analysisId === analysisId);
    },
    onSuccess(_result, analysisId) {
      const isRemaining = ({ id }: Analysis) => id !== analysisId;
      queryClient.setQueryData<Analysis[]>(RECENT_QUERY_KEY, (items) => items?.filter(isRemaining));
      queryClient.setQueryData<HistoryData>(
        HISTORY_QUERY_KEY,
        (history) =>
          history && {
            ...history,
            pages: history.pages.map((page) => ({
              ...page,
              items: page.items.filter(isRemaining),
            })),
          },
      );
      void queryClient.invalidateQueries({ queryKey: RECENT_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
    },
  });
}
