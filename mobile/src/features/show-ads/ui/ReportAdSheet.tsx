import { AD_REPORT_REASONS, type AdReportReason } from '@pinecap/contracts/ads';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { Notice, Row, Sheet, showToast, Text } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';

interface ReportAdSheetProps {
  adId: string;
  isOpen: boolean;
  onClose: () => void;
  onReported: () => void;
}

export function ReportAdSheet({ adId, isOpen, onClose, onReported }: ReportAdSheetProps) {
  const { t } = useTranslation('ads');
  const { ads } = useServices();
  const report = useMutation({
    mutationFn: (reason: AdReportReason) => ads.reportAd(adId, reason),
    onSuccess() {
      showToast(t('report.done'));
      onReported();
    },
  });
  return (
    <Sheet isOpen={isOpen} title={t('report.title')} onClose={onClose}>
      <Text color="textSecondary">{t('report.message')}</Text>
      {report.error && <Notice tone="danger" message={getErrorMessage(report.error)} />}
      {AD_REPORT_REASONS.map((reason) => (
        <Row
          key={reason}
          title={t(`report.reasons.${reason}`)}
          hasChevron
          isDisabled={report.isPending}
          onPress={() => report.mutate(reason)}
        />
      ))}
    </Sheet>
  );
}
