import { AnalysisScreen } from '@pinecap/mobile/screens/analysis';
import { CameraScreen } from '@pinecap/mobile/screens/camera';
import { HistoryScreen } from '@pinecap/mobile/screens/history';
import { PoisoningHelpScreen } from '@pinecap/mobile/screens/poisoning-help';
import { AddPhotoScreen, ResultScreen } from '@pinecap/mobile/screens/result';

export const identifyScreens = {
  Camera: CameraScreen,
  Analysis: AnalysisScreen,
  Result: ResultScreen,
  AddPhoto: AddPhotoScreen,
  History: HistoryScreen,
  PoisoningHelp: PoisoningHelpScreen,
};
