export { useSavePhoto, useSaveRecoveredPhoto } from './model/use-save-photo';
export { useViewedSubmission } from './model/use-viewed-submission';
export { AnalysisProgress } from './ui/AnalysisProgress';
export { SavedPhotoChooser } from './ui/SavedPhotoChooser';
export { WaitingPhotos } from './ui/WaitingPhotos';
