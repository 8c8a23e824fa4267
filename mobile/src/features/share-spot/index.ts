export { SharingControls } from './ui/SharingControls';
