export { AlertsSettings } from './ui/AlertsSettings';
export { AlertsSync } from './ui/AlertsSync';
