import { PhotoCapture } from '@pinecap/mobile/features/pick-photo';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { StatusBar } from 'expo-status-bar';

export function CameraScreen() {
  const { pickerId, tip } = useRouteParams<'Camera'>();
  const navigation = useAppNavigation();
  return (
    <>
      {useIsOnline() && <StatusBar style="light" />}
      <PhotoCapture pickerId={pickerId} tip={tip} onClose={() => navigation.goBack()} />
    </>
  );
}
