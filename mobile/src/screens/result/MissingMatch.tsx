import type { Analysis } from '@pinecap/contracts/analyses';
import { getAnalysisTitle } from '@pinecap/mobile/entities/analysis';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Button, Notice, Skeleton, Text } from '@pinecap/mobile/shared/ui';
import { NextPhotoCard } from './NextPhotoCard';

interface MissingMatchProps {
  analysis: Analysis;
  /** Present while the photo is still on this phone. */
  submissionId?: string;
}

/** The content of Result for an analysis that is pending or has failed. */
export function MissingMatch({ analysis, submissionId }: MissingMatchProps) {
  const { t } = useTranslation(['identify', 'common']);
  const navigation = useAppNavigation();
  const hasNoMushroom = analysis.failureReason === 'no_mushroom';
  const title = (
    <Text role="heading" variant="heading">
      {getAnalysisTitle(analysis)}
    </Text>
  );

  if (analysis.status === 'pending') {
    return (
      <>
        {title}
        <Skeleton rowCount={3} />
      </>
    );
  }
  return (
    <>
      {title}
      <Text variant="bodySmall" color="textSecondary">
        {t(hasNoMushroom ? 'noMushroom.message' : 'result.failedMessage')}
      </Text>
      {!hasNoMushroom && submissionId ? (
        <Button
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => navigation.replace('Analysis', { submissionId })}
        />
      ) : (
        <NextPhotoCard
          title={t('noMushroom.tipsTitle')}
          tips={[
            { icon: 'image-filter-center-focus', text: t('noMushroom.tips.close') },
            { icon: 'mushroom-outline', text: t('noMushroom.tips.angle') },
            { icon: 'white-balance-sunny', text: t('noMushroom.tips.light') },
          ]}
          previousAnalysisId={analysis.previousAnalysisId}
        />
      )}
      <Notice icon="shield-alert-outline" message={t('common:standingNotice')} />
    </>
  );
}
