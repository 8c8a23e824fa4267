import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { showToast, TextButton } from '@pinecap/mobile/shared/ui';

/** Opens the page that a reference photo came from, when its origin is a web address. */
export function PhotoSourceButton({ origin }: { origin: string | null | undefined }) {
  const { t } = useTranslation('species');
  const { system } = useServices();
  if (!origin || !/^https?:\/\//.test(origin)) return null;
  const openOrigin = () =>
    system.openUrl(origin).catch((error: unknown) => showToast(getErrorMessage(error), 'error'));
  return <TextButton label={t('photo.source')} onPress={openOrigin} />;
}
