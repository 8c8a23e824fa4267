import { PHOTO_SIZES } from '@pinecap/contracts/photos';
import type { CoreDependencies } from '../../core-dependencies.ts';
import type { Database } from '../../database/connection.ts';
import { enqueueJob } from '../../database/job-queue.ts';
import type { ServerModule } from '../../server-module.ts';
import { deleteUnreferencedPhotos } from './photos.repository.ts';
import { getPhotoKey } from './photos.service.ts';

const OWNERLESS_TASK = 'delete-ownerless-photos';
export const UNREFERENCED_TASK = 'delete-unreferenced-photos';
const BATCH_SIZE = 25;
/** An upload may wait this long for the find that will refer to it. */
const GRACE_PERIOD_MS = 24 * 60 * 60_000;

export function enqueueOwnerlessPhotoCleanup(database: Database): Promise<void> {
  return enqueueJob(database, OWNERLESS_TASK, {});
}

export function createPhotoCleanup(
  dependencies: CoreDependencies,
): Pick<ServerModule, 'tasks' | 'cronItems'> {
  const { database, photoStore, getTime } = dependencies;

  /** The rows are deleted only if their files are, so a failed batch is found again. */
  function deleteBatch(createdBefore?: Date): Promise<number> {
    return database.transaction().execute(async (transaction) => {
      const photoIds = await deleteUnreferencedPhotos(transaction, createdBefore, BATCH_SIZE);
      const keys = photoIds.flatMap((photoId) =>
        PHOTO_SIZES.map((size) => getPhotoKey(photoId, size)),
      );
      await Promise.all(keys.map((key) => photoStore.deleteObject(key)));
      return photoIds.length;
    });
  }

  async function deleteAllBatches(createdBefore?: Date): Promise<void> {
    let deletedCount: number;
    do {
      deletedCount = await deleteBatch(createdBefore);
    } while (deletedCount >= BATCH_SIZE);
  }

  return {
    tasks: {
      [OWNERLESS_TASK]: () => deleteAllBatches(),
      [UNREFERENCED_TASK]: () => deleteAllBatches(new Date(getTime().getTime() - GRACE_PERIOD_MS)),
    },
    cronItems: [{ task: UNREFERENCED_TASK, match: '17 */6 * * *' }],
  };
}
