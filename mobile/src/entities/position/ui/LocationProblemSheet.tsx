import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { ConfirmSheet } from '@pinecap/mobile/shared/ui';
import { type LocationProblem, needsSystemSettings } from '../model/use-position-watch';

interface LocationProblemSheetProps {
  problem: LocationProblem;
  onRetry: () => void;
  onClose: () => void;
}

export function LocationProblemSheet({ problem, onRetry, onClose }: LocationProblemSheetProps) {
  const { system } = useServices();
  const { t } = useTranslation('map');

  function openSettings() {
    onClose();
    void system.openSettings();
  }

  return (
    <ConfirmSheet
      isOpen
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      confirmLabel={t(`problems.${problem}.action`)}
      onConfirm={needsSystemSettings(problem) ? openSettings : onRetry}
      onClose={onClose}
    />
  );
}
