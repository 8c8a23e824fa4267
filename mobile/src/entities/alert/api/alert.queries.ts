import { type AlertDecision, type AlertStatus, getCellCenter } from '@pinecap/contracts/alerts';
import type { Point } from '@pinecap/contracts/common';
import { persistedQueryOptions } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';

/** True once the server has said that it cannot send alerts to this platform. */
export function useAreAlertsUnavailable(): boolean {
  const { api, notifications } = useServices();
  const { data: status } = useQuery({
    ...persistedQueryOptions,
    queryKey: ['alerts', 'status'],
    queryFn: async ({ signal }) => (await api.get<AlertStatus>('/alerts/status', { signal })).data,
  });
  return status !== undefined && !status.platforms.includes(notifications.platform);
}

/** Sends only the centre of the grid cell of `point`. */
export function useConditionsQuery(point: Point) {
  const { api } = useServices();
  const params = getCellCenter(point);
  return useQuery({
    ...persistedQueryOptions,
    queryKey: ['alerts', 'conditions', params],
    queryFn: async ({ signal }) =>
      (await api.get<AlertDecision>('/alerts/conditions', { params, signal })).data,
  });
}
