import {
  isLowConfidence,
  type MatchedAnalysis,
  MatchHeader,
} from '@pinecap/mobile/entities/analysis';
import { EdibilityNotice } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Notice, Row } from '@pinecap/mobile/shared/ui';
import { Candidates } from './Candidates';
import { Lookalikes } from './Lookalikes';
import { LowConfidenceBanner } from './LowConfidenceBanner';

export function MatchDetails({ analysis }: { analysis: MatchedAnalysis }) {
  const { t } = useTranslation(['identify', 'common']);
  const navigation = useAppNavigation();
  const withheldReason = analysis.edibilityWithheldReason;
  return (
    <>
      <MatchHeader analysis={analysis} />
      {isLowConfidence(analysis) && <LowConfidenceBanner analysis={analysis} />}
      <EdibilityNotice
        edibility={analysis.edibility}
        note={analysis.edibilityNote}
        reason={withheldReason && t(`result.withheld.${withheldReason}`)}
      />
      <Lookalikes analysis={analysis} />
      <Candidates analysis={analysis} />
      <Row
        hasChevron
        tone="accent"
        icon="book-open-page-variant-outline"
        title={t('result.openGuide')}
        subtitle={t('result.openGuideSubtitle')}
        onPress={() => navigation.navigate('Species', { scientific: analysis.speciesScientific })}
      />
      <Notice icon="shield-alert-outline" message={t('common:standingNotice')} />
    </>
  );
}
