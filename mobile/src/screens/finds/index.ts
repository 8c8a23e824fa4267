export { FindsScreen } from './FindsScreen';
export { WallScreen } from './WallScreen';
