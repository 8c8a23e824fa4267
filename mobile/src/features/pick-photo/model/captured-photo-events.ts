import type { StoredPhoto } from '@pinecap/mobile/shared/platform';

type PhotoListener = (photo: StoredPhoto) => void;

// Route parameters must be serializable, so the Camera route receives an id in place of a callback.
const listenerByPickerId = new Map<string, PhotoListener>();

export function subscribeToCapturedPhoto(pickerId: string, listener: PhotoListener): () => void {
  listenerByPickerId.set(pickerId, listener);
  return () => void listenerByPickerId.delete(pickerId);
}

export function emitCapturedPhoto(pickerId: string, photo: StoredPhoto): void {
  listenerByPickerId.get(pickerId)?.(photo);
}
