export { PhotoCapture } from './ui/PhotoCapture';
export { PhotoPicker } from './ui/PhotoPicker';
