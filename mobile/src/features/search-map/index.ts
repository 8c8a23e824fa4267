export { useMapSearch } from './model/use-map-search';
export { RecentSearches } from './ui/RecentSearches';
export { SearchResults } from './ui/SearchResults';
