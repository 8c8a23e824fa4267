import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { Notice } from '@pinecap/mobile/shared/ui';
import { type LocationProblem, needsSystemSettings } from '../model/use-position-watch';

interface LocationProblemNoticeProps {
  problem: LocationProblem;
  onRetry: () => void;
}

export function LocationProblemNotice({ problem, onRetry }: LocationProblemNoticeProps) {
  const { system } = useServices();
  const { t } = useTranslation('map');
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={{
        label: t(`problems.${problem}.action`),
        onPress: needsSystemSettings(problem) ? () => void system.openSettings() : onRetry,
      }}
    />
  );
}
