import { CameraScreen } from '@pinecap/mobile/screens/camera';

export const identifyScreens = {
  Camera: CameraScreen,
  Result: () => null,
  PoisoningHelp: () => null,
};
