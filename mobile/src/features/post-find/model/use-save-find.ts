import type { Find, SaveFindRequest } from '@pinecap/contracts/finds';
import { cacheFind, refreshFinds } from '@pinecap/mobile/entities/find';
import { getErrorCode, UPLOAD_TIMEOUT_MS } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { FormPhoto, ValidFindForm } from './find-form';

export function useSaveFind(onSaved: (values: ValidFindForm) => void) {
  const { api, photos } = useServices();
  const queryClient = useQueryClient();
  // A retry on a weak signal does not upload the photo again.
  const [photoIdByFileName] = useState(() => new Map<string, string>());

  async function resolvePhotoId(photo: FormPhoto): Promise<string> {
    if ('photoId' in photo) return photo.photoId;
    const uploadedId = photoIdByFileName.get(photo.fileName);
    if (uploadedId) return uploadedId;
    const { data } = await api.post<{ id: string }>('/photos', await photos.readPhoto(photo), {
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
    photoIdByFileName.set(photo.fileName, data.id);
    return data.id;
  }

  return useMutation({
    async mutationFn({ id, photo, species, location, visibility }: ValidFindForm) {
      const photoId = await resolvePhotoId(photo);
      const request: SaveFindRequest = { photoId, species, visibility, ...location.point };
      return (await api.put<Find>(`/finds/${id}`, request)).data;
    },
    onSuccess(find, values) {
      cacheFind(queryClient, find);
      onSaved(values);
    },
    onError(error) {
      // The server deletes an upload that no find has used for some time.
      if (getErrorCode(error) === 'not_found') photoIdByFileName.clear();
    },
    // The server may have stored the find although its response was lost.
    onSettled: () => void refreshFinds(queryClient),
  });
}
