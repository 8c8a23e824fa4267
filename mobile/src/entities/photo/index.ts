export { useHasCamera } from './model/use-has-camera';
export { StoredPhotoImage } from './ui/StoredPhotoImage';
