export { SpotImportScreen } from './SpotImportScreen';
