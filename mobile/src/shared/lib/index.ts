export { subscribeToAppFocus, useIsAppActive } from './app-focus';
export { normalizeSearchText } from './search-text';
export { useLoadedValue } from './use-loaded-value';
export { useRequiredContext } from './use-required-context';
