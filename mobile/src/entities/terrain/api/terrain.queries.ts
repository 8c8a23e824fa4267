import type { Point } from '@pinecap/contracts/common';
import type { Coverage, Sunlight, Terrain } from '@pinecap/contracts/terrain';
import { getErrorCode, persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

const REFRESH_INTERVAL_MS = 60_000;
const ILLUMINATION_MAX_AGE_MS = 150_000;
const COVERAGE_STALE_TIME_MS = 5 * 60_000;

export type TerrainProblemKind = 'noData' | 'offline' | 'failed';

/** Returns where each dataset has data. The last response stays readable offline. */
export function useCoverage() {
  const { api } = useServices();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['terrain', 'coverage'],
    queryFn: async ({ signal }) => (await api.get<Coverage>('/terrain/coverage', { signal })).data,
    staleTime: COVERAGE_STALE_TIME_MS,
  });
}

/** Returns the terrain at `point`, never that of an earlier point. Null requests nothing. */
export function useTerrain(point: Point | null, { isLive = false } = {}) {
  const { api } = useServices();
  const params = point && { lat: point.lat, lon: point.lon };
  const query = useQuery({
    queryKey: ['terrain', 'point', params],
    queryFn: params
      ? async ({ signal }) => (await api.get<Terrain>('/terrain', { params, signal })).data
      : skipToken,
    staleTime: ILLUMINATION_MAX_AGE_MS,
    refetchInterval: isLive && REFRESH_INTERVAL_MS,
  });
  return {
    terrain: query.data,
    /** Undefined when the last response is too old to describe the present moment. */
    currentIllumination: query.isStale ? undefined : query.data?.illumination,
    problem: getProblem(query),
    retry: () => void query.refetch(),
  };
}

function getProblem(query: UseQueryResult<Terrain>): TerrainProblemKind | null {
  if (query.data) return null;
  if (query.isPaused) return 'offline';
  if (!query.isError) return null;
  return getErrorCode(query.error) === 'no_data' ? 'noData' : 'failed';
}

/** Returns the sun, shade and night periods of the 24 hours from `start`. */
export function useSunlight({ lat, lon }: Point, start: string) {
  const { api } = useServices();
  const params = { lat, lon, start };
  return useQuery({
    queryKey: ['terrain', 'sunlight', params],
    queryFn: async ({ signal }) =>
      (await api.get<Sunlight>('/terrain/sunlight', { params, signal })).data,
  });
}
