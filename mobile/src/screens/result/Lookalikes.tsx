import type { AnalysisLookalike } from '@pinecap/contracts/analyses';
import type { MatchedAnalysis } from '@pinecap/mobile/entities/analysis';
import { SpeciesRow } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Card, Icon, SectionHeader, Text, TextButton } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Applies to the other lookalikes only. A dangerous one is never hidden. */
const COLLAPSED_ROW_COUNT = 3;

export function Lookalikes({ analysis }: { analysis: MatchedAnalysis }) {
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const dangerousLookalikes = analysis.lookalikes.filter(({ dangerous }) => dangerous);
  const otherLookalikes = analysis.lookalikes.filter(({ dangerous }) => !dangerous);

  function renderLookalike(lookalike: AnalysisLookalike) {
    return (
      <SpeciesRow
        key={lookalike.scientific}
        species={lookalike}
        warning={lookalike.isRunnerUp ? t('result.runnerUp') : undefined}
        description={lookalike.difference}
        onPress={() =>
          navigation.navigate('SpeciesComparison', {
            scientific: analysis.speciesScientific,
            lookalikeScientific: lookalike.scientific,
          })
        }
      />
    );
  }

  return (
    <>
      {dangerousLookalikes.length > 0 && (
        <Card
          role="group"
          aria-label={t('result.dangerousLookalikes')}
          tone="danger"
          style={styles.card}
        >
          <View style={styles.header}>
            <Icon name="alert" size={20} color="danger" />
            <Text role="heading" variant="label" color="danger" style={styles.title}>
              {t('result.dangerousLookalikes')}
            </Text>
          </View>
          {dangerousLookalikes.map(renderLookalike)}
        </Card>
      )}
      <TextButton
        label={t('help.link')}
        onPress={() => navigation.navigate('PoisoningHelp')}
        style={styles.helpLink}
      />
      {otherLookalikes.length > 0 && (
        <>
          <SectionHeader
            isProminent
            title={t(
              dangerousLookalikes.length > 0 ? 'result.otherLookalikes' : 'result.lookalikes',
            )}
          />
          <Card style={styles.card}>
            {otherLookalikes.slice(0, rowCount).map(renderLookalike)}
            {otherLookalikes.length > rowCount && (
              <TextButton
                label={t('result.showAll', { count: otherLookalikes.length })}
                onPress={() => setRowCount(otherLookalikes.length)}
              />
            )}
          </Card>
        </>
      )}
      <Text variant="caption" color="textSecondary">
        {t(analysis.lookalikes.length > 0 ? 'result.lookalikesHint' : 'result.noLookalikes')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: -spacing.xs },
  title: { flex: 1 },
  helpLink: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
