export { useTranslation } from 'react-i18next';
export { getErrorMessage } from './error-message';
export { formatDate, formatRelativeTime } from './formatters';
export { i18n } from './i18n';
export { useUnits } from './use-units';
