import { isAxiosError } from 'axios';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { deleteSpot, editSpot } from '../../../mobile/src/entities/spot/model/spot-changes.ts';
import type { OwnSpot } from '../../../mobile/src/entities/spot/model/spot-record.ts';
import { createTestServer } from '../../support/test-server.ts';
import {
  type Backend,
  createErrorResponse,
  createMemoryBackend,
  createRealBackend,
  listServerSpots,
} from './backends.ts';
import {
  type CrashPoint,
  type NetworkFault,
  ProcessKilledError,
  SimulatedPhone,
} from './simulated-phone.ts';

const SEED = 20251012;
const PAGE_SIZE = 2;
const SHARING_FLAGS = ['sharedFriends', 'onWall'] as const;

const crashPoint = fc.constantFrom<CrashPoint>('none', 'none', 'none', 'beforeWrite', 'afterWrite');
const networkFault = fc.constantFrom<NetworkFault>(
  'none',
  'none',
  'lostRequest',
  'lostResponse',
  'delayedRequest',
  createErrorResponse('unauthorized'),
);
const localStep = fc.record({
  type: fc.constantFrom('create', 'create', 'edit', 'edit', 'delete', 'restart', 'deliverDelayed'),
  spotIndex: fc.nat(5),
});
const networkStep = fc.record({
  type: fc.constantFrom('upload', 'upload', 'download', 'share'),
  spotIndex: fc.nat(5),
  flag: fc.constantFrom(...SHARING_FLAGS),
  isShared: fc.boolean(),
  networkFaults: fc.array(networkFault, { maxLength: 3 }),
  concurrentStep: fc.option(localStep, { freq: 2 }),
});
const sequence = fc.array(fc.tuple(fc.oneof(localStep, networkStep), crashPoint), {
  minLength: 15,
  maxLength: 40,
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type ExpectedSpot = Pick<OwnSpot, 'note' | 'sharedFriends' | 'onWall'>;

/** Applies each step to the phone and to a plain map of what the user expects. */
class Simulation {
  readonly expectedSpots = new Map<string, ExpectedSpot>();
  private noteCount = 0;

  constructor(private readonly phone: SimulatedPhone) {}

  async runLocalStep({ type, spotIndex }: Generated<typeof localStep>) {
    const { phone } = this;
    const note = `Note ${++this.noteCount}`;
    if (type === 'restart') return phone.restartApp();
    if (type === 'deliverDelayed') return phone.deliverDelayedRequests();
    if (type === 'create') {
      const id = crypto.randomUUID();
      this.expectWrite(id, { note, sharedFriends: false, onWall: false });
      return phone.createSpot(note, id);
    }
    const [id, spot] = this.selectSpot(spotIndex) ?? [];
    if (!id || !spot) return;
    this.expectWrite(id, type === 'edit' ? { ...spot, note } : undefined);
    return type === 'edit' ? editSpot(phone.store, id, { note }) : deleteSpot(phone.store, id);
  }

  async runNetworkStep({
    type,
    flag,
    isShared,
    concurrentStep,
    ...step
  }: Generated<typeof networkStep>) {
    const { phone } = this;
    phone.networkFaults = [...step.networkFaults];
    phone.concurrentAction = concurrentStep ? () => this.runLocalStep(concurrentStep) : undefined;
    if (type === 'upload') return phone.sync.uploadChanges();
    if (type === 'download') return phone.sync.downloadSpots();

    const [id, spot] = this.selectSpot(step.spotIndex) ?? [];
    if (!id || !spot) return;
    // A sharing change that is not confirmed ends with the flag off.
    this.expectWrite(id, { ...spot, [flag]: false });
    await phone.sync.setSharing(id, flag, isShared);
    const currentSpot = this.expectedSpots.get(id);
    if (currentSpot) currentSpot[flag] = isShared;
  }

  private selectSpot(index: number) {
    return [...this.expectedSpots][index % this.expectedSpots.size];
  }

  private expectWrite(id: string, spot: ExpectedSpot | undefined) {
    if (this.phone.storage.crashPoint === 'beforeWrite') return;
    if (spot) this.expectedSpots.set(id, spot);
    else this.expectedSpots.delete(id);
  }
}

function ignoreSimulatedFault(error: unknown) {
  if (!isAxiosError(error) && !(error instanceof ProcessKilledError)) throw error;
}

function mapSpotsById(spots: OwnSpot[]): Map<string, ExpectedSpot> {
  return new Map(
    spots.map(({ id, note, sharedFriends, onWall }) => [id, { note, sharedFriends, onWall }]),
  );
}

function getSortedNotes(spots: Iterable<ExpectedSpot>): string[] {
  return [...spots].map(({ note }) => note).sort();
}

async function assertSharingIsShown({ backend, store }: SimulatedPhone) {
  for (const serverSpot of await listServerSpots(backend)) {
    const record = store.getRecord(serverSpot.id);
    for (const flag of SHARING_FLAGS.filter((name) => serverSpot[name]))
      expect(record?.spot[flag] || record?.unconfirmedFlags.includes(flag)).toBe(true);
  }
}

async function checkSequence(steps: Generated<typeof sequence>, backend: Backend) {
  const phone = await new SimulatedPhone(backend, PAGE_SIZE).restartApp();
  const simulation = new Simulation(phone);
  const { expectedSpots } = simulation;

  for (const [step, stepCrashPoint] of steps) {
    phone.storage.crashPoint = stepCrashPoint;
    const result = 'flag' in step ? simulation.runNetworkStep(step) : simulation.runLocalStep(step);
    await result.catch(ignoreSimulatedFault);
    if (phone.storage.isKilled) await phone.restartApp();
    expect(getSortedNotes(phone.store.getSpots())).toEqual(getSortedNotes(expectedSpots.values()));
    await assertSharingIsShown(phone);
  }

  phone.clearFaults();
  await phone.sync.uploadChanges();
  await phone.deliverDelayedRequests();
  expect(mapSpotsById(await listServerSpots(backend))).toEqual(expectedSpots);
  await phone.sync.downloadSpots();
  expect(mapSpotsById(phone.store.getSpots())).toEqual(expectedSpots);
}

it('loses, duplicates, restores and exposes no spot in 1,000 sequences with faults', async () => {
  await fc.assert(
    fc.asyncProperty(sequence, (steps) => checkSequence(steps, createMemoryBackend())),
    { seed: SEED, numRuns: 1000 },
  );
});

it('gives the same results against the real server', async () => {
  const server = await createTestServer();
  onTestFinished(server.close);

  await fc.assert(
    fc.asyncProperty(sequence, async (steps) =>
      checkSequence(steps, createRealBackend(await server.createUser())),
    ),
    { seed: SEED, numRuns: 50 },
  );
});
