export { ExportDataRow } from './ui/ExportDataRow';
