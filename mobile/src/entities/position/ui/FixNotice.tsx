import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { Notice } from '@pinecap/mobile/shared/ui';
import type { FreshFix } from '../model/use-fresh-fix';
import { LocationProblemNotice } from './LocationProblemNotice';

/** Explains the state of `useFreshFix`: searching, the accuracy, or a problem with its remedy. */
export function FixNotice({ fix, isWeak, problem, restartWatch }: FreshFix) {
  const { t } = useTranslation('map');
  const { formatDistance } = useUnits();
  if (problem) return <LocationProblemNotice problem={problem} onRetry={restartWatch} />;
  if (!fix)
    return <Notice icon="crosshairs" title={t('fix.searching')} message={t('fix.searchingHint')} />;
  const accuracy = formatDistance(fix.accuracyMeters);
  if (!isWeak) return <Notice icon="crosshairs-gps" title={t('fix.accurate', { accuracy })} />;
  return (
    <Notice
      tone="warning"
      icon="crosshairs-question"
      title={t('fix.weak', { accuracy })}
      message={t('fix.weakHint')}
    />
  );
}
