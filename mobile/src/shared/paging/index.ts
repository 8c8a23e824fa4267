export { PagedList, type PagedListProps } from './PagedList';
export { findCachedItem, type PagedQuery, updateCachedItems, usePagedQuery } from './paged-query';
export { useRefreshControl } from './use-refresh-control';
