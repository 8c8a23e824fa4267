import { useIsOnline } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useCredentials } from '@pinecap/mobile/shared/session';
import { Row, showToast } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';

export function ExportDataRow() {
  const { t } = useTranslation(['account', 'common']);
  const { api, documents } = useServices();
  const { token } = useCredentials();
  const isOnline = useIsOnline();
  const { mutate: exportData, isPending } = useMutation({
    mutationFn: () =>
      documents.shareDownload({
        url: api.getUri({ url: '/accounts/me/export' }),
        headers: { Authorization: `Bearer ${token}` },
        fileName: 'pinecap-data.zip',
        mimeType: 'application/zip',
      }),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const status = t(isPending ? 'exportData.inProgress' : 'exportData.hint');
  return (
    <Row
      icon="tray-arrow-down"
      title={t('exportData.title')}
      subtitle={isOnline ? status : t('common:needsInternet')}
      isDisabled={!isOnline || isPending}
      onPress={exportData}
    />
  );
}
