import { randomUUID } from 'node:crypto';
import { createAccountStorage } from '@pinecap/mobile/shared/storage';
import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { MemoryStorage } from '../../../dev/fakes/app/memory-storage.ts';
import { createSpotsClient } from '../../../mobile/src/entities/spot/api/spots-client.ts';
import { createSpots } from '../../../mobile/src/entities/spot/model/spot-changes.ts';
import { SpotStore } from '../../../mobile/src/entities/spot/model/spot-store.ts';
import { SpotSync } from '../../../mobile/src/entities/spot/model/spot-sync.ts';
import type { Backend, SpotsRequest, SpotsResponse } from './backends.ts';

/** `delayedRequest` fails for the phone and reaches the server later. A response replaces it. */
export type NetworkFault =
  'none' | 'lostRequest' | 'lostResponse' | 'delayedRequest' | SpotsResponse;
export type CrashPoint = 'none' | 'beforeWrite' | 'afterWrite';

export class ProcessKilledError extends Error {}

/** The storage as one app process sees it. A killed process writes nothing more. */
class ProcessStorage extends MemoryStorage {
  isKilled = false;
  crashPoint: CrashPoint = 'none';

  override multiSet(entries: [string, string][]) {
    return this.runWrite(() => super.multiSet(entries));
  }

  override removeItem(key: string) {
    return this.runWrite(() => super.removeItem(key));
  }

  private async runWrite(write: () => Promise<void>) {
    if (!this.isKilled && this.crashPoint !== 'beforeWrite') await write();
    this.isKilled ||= this.crashPoint !== 'none';
    if (this.isKilled) throw new ProcessKilledError();
  }
}

/** The app's real store, sync and HTTP client on a faulty network, in a process that can be killed. */
export class SimulatedPhone {
  store!: SpotStore;
  sync!: SpotSync;
  storage = new ProcessStorage();
  /** One entry is consumed per request. */
  networkFaults: NetworkFault[] = [];
  /** Runs once, after the next request was sent and before its response arrives. */
  concurrentAction: (() => Promise<unknown>) | undefined;
  readonly sentRequests: SpotsRequest[] = [];
  readonly delayedRequests: SpotsRequest[] = [];

  constructor(
    readonly backend: Backend,
    private readonly pageSize = 100,
  ) {}

  /** Kills the running process, if any, and starts one on the stored data. */
  async restartApp(): Promise<this> {
    const storage = new ProcessStorage();
    this.storage.isKilled = true;
    await storage.multiSet([...this.storage.values]);
    this.storage = storage;
    this.store = await SpotStore.load(createAccountStorage(storage, 'account-id'));
    const api = axios.create({ adapter: this.createAdapter(storage) });
    this.sync = new SpotSync(this.store, createSpotsClient(api, 'token'));
    return this;
  }

  clearFaults(): void {
    this.networkFaults = [];
    this.concurrentAction = undefined;
    this.storage.crashPoint = 'none';
  }

  async createSpot(note = '', id: string = randomUUID()): Promise<string> {
    await createSpots(this.store, [{ id, name: 'Spot', note, lat: 42, lon: 1, source: 'map' }]);
    return id;
  }

  /** Delivers the delayed requests in reverse order, so the oldest arrives last. */
  async deliverDelayedRequests(): Promise<void> {
    for (const request of this.delayedRequests.splice(0).reverse()) await this.backend(request);
  }

  private createAdapter(storage: ProcessStorage): AxiosAdapter {
    return async (config) => {
      if (storage.isKilled) throw new ProcessKilledError();
      const params = config.params && { ...config.params, limit: this.pageSize };
      const result = await this.sendRequest({
        method: config.method?.toUpperCase() as SpotsRequest['method'],
        url: axios.getUri({ url: config.url, params }),
        body: config.data && JSON.parse(config.data),
      });
      const action = this.concurrentAction;
      this.concurrentAction = undefined;
      await action?.();

      if (!result) throw new AxiosError('no response', AxiosError.ERR_NETWORK, config);
      const response = { data: undefined, ...result, statusText: '', headers: {}, config };
      if (config.validateStatus?.(result.status)) return response;
      throw new AxiosError(`status ${result.status}`, undefined, config, undefined, response);
    };
  }

  private async sendRequest(request: SpotsRequest): Promise<SpotsResponse | undefined> {
    this.sentRequests.push(request);
    const fault = this.networkFaults.shift() ?? 'none';
    if (typeof fault === 'object') return fault;
    if (fault === 'none') return this.backend(request);
    if (fault === 'lostResponse') await this.backend(request);
    if (fault === 'delayedRequest') this.delayedRequests.push(request);
    return undefined;
  }
}
