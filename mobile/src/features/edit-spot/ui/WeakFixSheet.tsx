import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { ConfirmSheet } from '@pinecap/mobile/shared/ui';
import type { SpotForm } from '../model/use-spot-form';

export function WeakFixSheet({ form }: { form: SpotForm }) {
  const { t } = useTranslation('spots');
  const { formatDistance } = useUnits();
  const fix = form.freshFix?.fix;
  if (!fix) return null;
  const cause = form.freshFix?.problem === 'approximate' ? 'approximate' : 'weak';
  return (
    <ConfirmSheet
      isOpen={form.isAwaitingBetterFix}
      title={t(`form.${cause}Title`)}
      message={t(`form.${cause}Message`, { accuracy: formatDistance(fix.accuracyMeters) })}
      confirmLabel={t('form.weakConfirm')}
      onConfirm={form.saveSpot}
      onClose={form.cancelWait}
    />
  );
}
