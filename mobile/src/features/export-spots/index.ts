export { useExportSpots } from './model/use-export-spots';
