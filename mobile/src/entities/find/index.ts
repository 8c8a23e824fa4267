export {
  cacheFind,
  FEED_NAMES,
  type FeedName,
  refreshFinds,
  removeCachedFinds,
  useFeed,
  useFind,
  useFriendFinds,
} from './api/find.queries';
export { FindCard } from './ui/FindCard';
export { FindPhoto } from './ui/FindPhoto';
export { VISIBILITY_ICONS, VisibilityTag } from './ui/VisibilityTag';
