import type { KeyValueStorage } from '@pinecap/mobile/shared/platform';

/** The keys of a `KeyValueStorage` that start with one prefix, with JSON values. */
export class ScopedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  createScope(name: string): ScopedStorage {
    return new ScopedStorage(this.storage, `${this.prefix}${name}/`);
  }

  async readAll(): Promise<Map<string, unknown>> {
    const values = new Map<string, unknown>();
    const keys = await this.listKeys();
    if (keys.length === 0) return values;
    for (const [key, json] of await this.storage.multiGet(keys)) {
      if (json !== null) values.set(key.slice(this.prefix.length), JSON.parse(json));
    }
    return values;
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.storage.setItem(this.prefix + key, JSON.stringify(value));
  }

  async writeValues(entries: [key: string, value: unknown][]): Promise<void> {
    if (entries.length === 0) return;
    await this.storage.multiSet(
      entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
  }

  removeValue(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key);
  }

  async removeAll(): Promise<void> {
    const keys = await this.listKeys();
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  private async listKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}

export function createDeviceStorage(storage: KeyValueStorage): ScopedStorage {
  return new ScopedStorage(storage, 'v1/device/');
}

export function createAccountStorage(storage: KeyValueStorage, accountId: string): ScopedStorage {
  return new ScopedStorage(storage, `v1/account/${accountId}/`);
}
