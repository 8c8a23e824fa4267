import { getErrorCode } from '@pinecap/mobile/shared/api';
import { i18n } from './i18n';

/** Returns what to tell the user about `error`. A feature handles its own codes first. */
export function getErrorMessage(error: unknown): string {
  switch (getErrorCode(error)) {
    case 'network':
      return i18n.t('errors.network');
    case 'rate_limited':
      return i18n.t('errors.rateLimited');
    case 'not_found':
      return i18n.t('errors.notFound');
    case 'validation_failed':
      return i18n.t('errors.invalidInput');
    case 'invalid_photo':
      return i18n.t('errors.invalidPhoto');
    case 'photo_too_large':
      return i18n.t('errors.photoTooLarge');
    case 'internal_error':
    case 'service_unavailable':
      return i18n.t('errors.server');
    default:
      return i18n.t('errors.unexpected');
  }
}
