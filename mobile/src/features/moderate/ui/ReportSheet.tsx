import { REPORT_REASONS, type ReportReason } from '@pinecap/contracts/finds';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { Button, Notice, RadioRow, Sheet, showToast, Text } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { type ReportedContent, useReportContent } from '../model/use-report-content';

interface ReportSheetProps {
  content: ReportedContent;
  ownerName: string;
  onDone: () => void;
  onClose: () => void;
}

export function ReportSheet({ content, ownerName, onDone, onClose }: ReportSheetProps) {
  const { t } = useTranslation('finds');
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const report = useReportContent(content, () => {
    showToast(t('report.done'));
    onDone();
  });
  return (
    <Sheet isOpen title={t(`report.${content.contentType}`)} onClose={onClose}>
      <Text color="textSecondary">{t('report.message', { name: ownerName })}</Text>
      {REPORT_REASONS.map((reason) => (
        <RadioRow
          key={reason}
          title={t(`report.reasons.${reason}`)}
          isSelected={reason === selectedReason}
          onSelect={() => setSelectedReason(reason)}
        />
      ))}
      {report.isError && <Notice tone="danger" message={getErrorMessage(report.error)} />}
      <Button
        label={t('report.submit')}
        isDisabled={!selectedReason}
        isLoading={report.isPending}
        onPress={() => selectedReason && report.mutate(selectedReason)}
      />
    </Sheet>
  );
}
