export { ChangeNameScreen } from './ChangeNameScreen';
