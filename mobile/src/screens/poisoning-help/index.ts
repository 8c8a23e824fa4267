export { PoisoningHelpScreen } from './PoisoningHelpScreen';
