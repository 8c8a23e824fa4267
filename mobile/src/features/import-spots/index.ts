export { useSpotImport } from './model/use-spot-import';
export { ImportPreview } from './ui/ImportPreview';
