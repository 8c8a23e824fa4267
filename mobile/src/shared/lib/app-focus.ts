import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export function subscribeToAppFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
}
