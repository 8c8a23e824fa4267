export { AddPhotoScreen } from './AddPhotoScreen';
export { ResultScreen } from './ResultScreen';
