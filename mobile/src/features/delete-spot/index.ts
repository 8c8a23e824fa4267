export { DeleteSpotButton } from './ui/DeleteSpotButton';
