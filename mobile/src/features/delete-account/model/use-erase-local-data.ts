import { useServices } from '@pinecap/mobile/shared/platform';
import { useAccountStorage, useSession } from '@pinecap/mobile/shared/session';
import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

/** Returns a function that signs out and erases the phone's copy of the account. */
export function useEraseLocalData() {
  const { photos } = useServices();
  const { signOut } = useSession();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  return async function eraseLocalData() {
    // Signing out unmounts everything that could write to the storage again.
    await signOut();
    queryClient.clear();
    await Promise.all([photos.deleteAllFiles(), Image.clearDiskCache(), Image.clearMemoryCache()]);
    await storage.removeAll();
  };
}
