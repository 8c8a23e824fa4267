import { useRequiredContext } from '@pinecap/mobile/shared/lib';
import { createContext, useCallback } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import type { ScopedStorage } from './scoped-storage';

/** A small JSON value that survives a restart. Account values are erased with the account. */
export interface Preference<Value> {
  scope: 'device' | 'account';
  key: string;
  defaultValue: Value;
}

interface PreferenceStore {
  storage: ScopedStorage;
  values: StoreApi<Record<string, unknown>>;
}

export const DevicePreferencesContext = createContext<PreferenceStore | null>(null);
export const AccountPreferencesContext = createContext<PreferenceStore | null>(null);

export async function loadPreferences(parentStorage: ScopedStorage): Promise<PreferenceStore> {
  const storage = parentStorage.createScope('preferences');
  const storedValues = Object.fromEntries(await storage.readAll());
  return { storage, values: createStore(() => storedValues) };
}

/** The setter updates the value at once, and its promise resolves when the value is stored. */
export function usePreference<Value>({ scope, key, defaultValue }: Preference<Value>) {
  const context = scope === 'device' ? DevicePreferencesContext : AccountPreferencesContext;
  const { storage, values } = useRequiredContext(context, `${scope} preferences`);
  const value = useStore(values, (state) => (state[key] ?? defaultValue) as Value);
  const setValue = useCallback(
    (nextValue: Value) => {
      values.setState({ [key]: nextValue });
      return storage.writeValue(key, nextValue);
    },
    [key, storage, values],
  );
  return [value, setValue] as const;
}
