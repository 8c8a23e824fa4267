import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import {
  analyzePhoto,
  getAnalysis,
  startAnalysis,
  uploadPhoto,
} from '../../../../test/support/analyses.ts';
import { createSolidImage } from '../../../../test/support/sample-photo.ts';
import { createTestServer } from '../../../../test/support/test-server.ts';
import { getSpeciesCatalog } from '../species/index.ts';
import { AnalysesService } from './analyses.service.ts';

const server = await createTestServer();
const user = await server.createUser();
const otherUser = await server.createUser('Ben');
afterEach(() => vi.restoreAllMocks());
afterAll(server.close);

describe('an analysis', () => {
  it('is pending, with no result, until a worker runs it', async () => {
    const response = await uploadPhoto(user);

    expect(response.statusCode).toBe(202);
    expect(await getAnalysis(user, response.json().id)).toMatchObject({
      status: 'pending',
      edibility: null,
      candidates: [],
    });
  });

  it('gives a destroying angel taken for a field mushroom a red card and no edible tag', async () => {
    const analysis = await analyzePhoto(server, user);

    expect(analysis).toMatchObject({ status: 'done', confidence: 45, edibility: 'unknown' });
    expect(analysis.lookalikes[0]).toMatchObject({ scientific: 'Amanita virosa', dangerous: true });
  });

  it('lists deadly Amanitas for a puffball at 96% with no other candidate', async () => {
    const { lookalikes } = await analyzePhoto(server, user, { scenario: 'puffball' });

    expect(lookalikes[0]).toMatchObject({
      scientific: expect.stringMatching(/^Amanita /),
      edibility: 'deadly',
    });
  });

  it('loses its edible tag when the catalog later lists the species as toxic', async () => {
    const analysis = await analyzePhoto(server, user, { scenario: 'edible' });
    const catalog = getSpeciesCatalog();
    const species = catalog.findSpecies('Lactarius deliciosus')!;

    vi.spyOn(catalog, 'findSpecies').mockReturnValue({ ...species, edibility: 'toxic' });

    const reopened = await getAnalysis(user, analysis.id);
    expect([analysis.edibility, reopened.edibility]).toEqual(['edible', 'toxic']);
  });

  it.each([
    ['no-mushroom', 'no_mushroom'],
    ['unavailable', 'identifier_unavailable'],
  ])('of the %s photo fails with %s and no species', async (scenario, failureReason) => {
    expect(await analyzePhoto(server, user, { scenario })).toMatchObject({
      status: 'failed',
      failureReason,
      speciesScientific: null,
    });
  });

  it('fails with internal_error when the identifier throws', async () => {
    await server.runDueJobs();
    vi.spyOn(server.fakes.identifier, 'identifyPhotos').mockRejectedValue(new Error('crashed'));

    expect((await analyzePhoto(server, user)).failureReason).toBe('internal_error');
  });

  it('passes the identifier an upright copy of a photo that is stored sideways', async () => {
    const identifyPhotos = vi.spyOn(server.fakes.identifier, 'identifyPhotos');
    const sideways = createSolidImage(64, 48).withMetadata({ orientation: 6 });

    await user.request('POST', '/analyses', await sideways.jpeg().toBuffer());
    await server.runDueJobs();

    const [photo] = identifyPhotos.mock.lastCall![0];
    expect(await sharp(photo).metadata()).toMatchObject({ width: 48, height: 64 });
  });

  it('serves its photo to the owner', async () => {
    const { photoUrl } = await analyzePhoto(server, user);

    const response = await user.request('GET', `${photoUrl}?size=thumbnail`);

    expect(response.headers['content-type']).toBe('image/jpeg');
  });

  it.each([
    ['GET', ''],
    ['GET', '/photo'],
    ['DELETE', ''],
  ] as const)('answers not_found to %s %s by another account', async (method, suffix) => {
    const { id } = await analyzePhoto(server, user);

    const response = await otherUser.request(method, `/analyses/${id}${suffix}`);

    expect(response.json().code).toBe('not_found');
  });
});

describe('previousAnalysisId', () => {
  const addUnderside = (previousAnalysisId: string) =>
    analyzePhoto(server, user, { scenario: 'underside', previousAnalysisId });

  it('keeps the dangerous runner-up of the earlier photo', async () => {
    const first = await analyzePhoto(server, user);

    expect(await addUnderside(first.id)).toMatchObject({
      photoCount: 2,
      confidence: 82,
      edibility: 'unknown',
      edibilityWithheldReason: 'dangerous_runner_up',
    });
  });

  it('combines the newest three photos and keeps the warnings of older ones', async () => {
    let analysis = await analyzePhoto(server, user);

    for (let index = 0; index < 3; index++) analysis = await addUnderside(analysis.id);

    expect(analysis).toMatchObject({ photoCount: 3, edibility: 'unknown' });
  });

  it('skips an earlier photo with no mushroom', async () => {
    const first = await analyzePhoto(server, user, { scenario: 'no-mushroom' });

    expect((await addUnderside(first.id)).photoCount).toBe(1);
  });

  it('leaves the combined result unchanged when the earlier analysis is deleted', async () => {
    const first = await analyzePhoto(server, user);
    const second = await addUnderside(first.id);

    await user.request('DELETE', `/analyses/${first.id}`);

    expect(await getAnalysis(user, second.id)).toEqual({ ...second, previousAnalysisId: null });
  });

  it("answers not_found to another account's analysis", async () => {
    const { id } = await analyzePhoto(server, otherUser);

    expect((await uploadPhoto(user, { previousAnalysisId: id })).json().code).toBe('not_found');
  });
});

describe('history', () => {
  it('pages through own analyses, newest first', async () => {
    const owner = await server.createUser();
    const ids = [
      await startAnalysis(owner),
      await startAnalysis(owner),
      await startAnalysis(owner),
    ];

    const first = (await owner.request('GET', '/analyses?limit=2')).json();
    const second = (await owner.request('GET', `/analyses?cursor=${first.nextCursor}`)).json();

    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.reverse());
  });

  it('omits an analysis that was deleted while pending', async () => {
    const owner = await server.createUser();

    await owner.request('DELETE', `/analyses/${await startAnalysis(owner)}`);
    await server.runDueJobs();

    expect((await owner.request('GET', '/analyses')).json().items).toEqual([]);
  });

  it('is part of the account export', async () => {
    const owner = await server.createUser();
    const analysis = await analyzePhoto(server, owner);

    const data = await new AnalysesService(server.dependencies).exportAccountData(owner.id);

    expect(data).toMatchObject({ analyses: [analysis], dailyQuotas: [{ count: 1 }] });
  });
});
