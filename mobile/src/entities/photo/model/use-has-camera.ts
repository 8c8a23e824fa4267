import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';

/** True until the device reports otherwise, so that the layout of most phones does not shift. */
export function useHasCamera(): boolean {
  const { camera } = useServices();
  const { data: hasCamera = true } = useQuery({
    queryKey: ['hasCamera'],
    queryFn: () => camera.hasCamera(),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return hasCamera;
}
