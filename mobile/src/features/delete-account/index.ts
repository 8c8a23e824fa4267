export { DeleteAccountButton } from './ui/DeleteAccountButton';
export { StartOverButton } from './ui/StartOverButton';
