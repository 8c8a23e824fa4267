export { ConditionsScreen } from './ConditionsScreen';
