import type { NextAd } from '@pinecap/contracts/ads';
import type { AdProvider } from '@pinecap/mobile/shared/platform';
import type { AxiosInstance } from 'axios';
import { loadImageMedia } from './image-media';
import { loadVideoMedia } from './video-media';

/** Shows the creatives that our own server holds. */
export function createAdProvider(api: AxiosInstance): AdProvider {
  return {
    async loadAd(placement, signal) {
      const { data } = await api.get<NextAd>('/ads/next', { params: { placement }, signal });
      if (!data.ad) return null;
      const { mediaUrl, ...ad } = data.ad;
      const uri = api.getUri({ url: mediaUrl, allowAbsoluteUrls: false });
      const media = placement === 'video' ? loadVideoMedia(uri, signal) : loadImageMedia(uri);
      return { ...ad, ...(await media) };
    },
    async recordEvent(adId, type) {
      await api.post(`/ads/${adId}/events`, { type });
    },
    async reportAd(adId, reason) {
      await api.put(`/ads/${adId}/report`, { reason });
    },
  };
}
