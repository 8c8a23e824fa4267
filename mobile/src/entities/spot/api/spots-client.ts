import { createPageSchema, MAX_PAGE_SIZE, type Page } from '@pinecap/contracts/common';
import { type SaveSpotRequest, type Spot, spotSchema } from '@pinecap/contracts/spots';
import type { AxiosInstance } from 'axios';

const spotPageSchema = createPageSchema(spotSchema);

export interface SpotsClient {
  fetchPage(cursor: string | null, signal?: AbortSignal): Promise<Page<Spot>>;
  saveSpot(spotId: string, request: SaveSpotRequest): Promise<Spot>;
  deleteSpot(spotId: string): Promise<void>;
}

/**
 * The client is bound to `token`, so a queue is never sent to an account that signs in later. It
 * validates responses, so a captive portal's 200 page never counts as an acknowledgement.
 */
export function createSpotsClient(api: AxiosInstance, token: string): SpotsClient {
  const headers = { Authorization: `Bearer ${token}` };
  return {
    async fetchPage(cursor, signal) {
      const params = { cursor, limit: MAX_PAGE_SIZE };
      return spotPageSchema.parse((await api.get('/spots', { headers, params, signal })).data);
    },
    async saveSpot(spotId, request) {
      return spotSchema.parse((await api.put(`/spots/${spotId}`, request, { headers })).data);
    },
    async deleteSpot(spotId) {
      await api.delete(`/spots/${spotId}`, { headers, validateStatus: (status) => status === 204 });
    },
  };
}
