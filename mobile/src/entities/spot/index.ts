export { buildShareMessage } from './lib/share-message';
export { searchSpots } from './lib/spot-search';
export type { SpotDraft } from './model/spot-changes';
export type { OwnSpot, SharingFlag } from './model/spot-record';
export { SpotsProvider } from './model/SpotsProvider';
export { useRefreshSpots, useSpotDownload } from './model/use-spot-sync';
export {
  useSpot,
  useSpotActions,
  useSpots,
  useSpotSyncState,
  useUnsyncedSpots,
} from './model/use-spots';
export { SpotRow } from './ui/SpotRow';
export { SpotTags } from './ui/SpotTags';
