import { type PhotoSource, type StoredPhoto, useServices } from '@pinecap/mobile/shared/platform';
import { useAccountStorage } from '@pinecap/mobile/shared/session';
import type { ScopedStorage } from '@pinecap/mobile/shared/storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

const SUBMISSIONS_QUERY_KEY = ['submissions'];

/** A photo on this phone, and the progress of its analysis. It survives a restart. */
export interface Submission {
  id: string;
  photo: StoredPhoto;
  source: PhotoSource;
  createdAt: string;
  previousAnalysisId: string | null;
  /**
   * `saved`: no ad has played. `uploading`: the server has not confirmed the upload. `uploaded`:
   * it has, as `analysisId`. `failed`: that analysis failed. `viewed`: the user has seen Result.
   */
  stage: 'saved' | 'uploading' | 'uploaded' | 'failed' | 'viewed';
  idempotencyKey: string;
  analysisId: string | null;
}

function useSubmissionStorage(): ScopedStorage {
  return useAccountStorage().createScope('submissions');
}

async function readSubmissions(storage: ScopedStorage): Promise<Submission[]> {
  const submissions = [...(await storage.readAll()).values()] as Submission[];
  return submissions.sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
  );
}

/** Returns the stored submissions, newest first, or undefined until they are read. */
export function useSubmissions(): Submission[] | undefined {
  const storage = useSubmissionStorage();
  return useQuery({
    queryKey: SUBMISSIONS_QUERY_KEY,
    queryFn: () => readSubmissions(storage),
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}

export function useSubmissionStore() {
  const { photos } = useServices();
  const storage = useSubmissionStorage();
  const queryClient = useQueryClient();

  async function reloadSubmissions(): Promise<void> {
    await queryClient.cancelQueries({ queryKey: SUBMISSIONS_QUERY_KEY });
    queryClient.setQueryData(SUBMISSIONS_QUERY_KEY, await readSubmissions(storage));
  }

  async function saveSubmission(submission: Submission): Promise<void> {
    await storage.writeValue(submission.id, submission);
    await reloadSubmissions();
  }

  /** Removes the submissions that match `predicate`, with their photos. */
  async function removeSubmissions(predicate: (submission: Submission) => boolean): Promise<void> {
    for (const { id, photo } of (await readSubmissions(storage)).filter(predicate)) {
      await storage.removeValue(id);
      await photos.deletePhoto(photo);
    }
    await reloadSubmissions();
  }

  return { saveSubmission, removeSubmissions };
}
