import { AnalysisTile, useRecentAnalyses, useSubmissions } from '@pinecap/mobile/entities/analysis';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { SectionHeader, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

const TILE_GAP = 10;

export function RecentAnalyses() {
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const columnCount = useIsLargeText() ? 2 : 3;
  const waitingSubmissions = useSubmissions()?.filter(({ stage }) => stage !== 'viewed') ?? [];
  const analyses = (useRecentAnalyses() ?? []).filter(
    ({ id }) => !waitingSubmissions.some(({ analysisId }) => analysisId === id),
  );
  if (analyses.length === 0) return null;
  return (
    <>
      <SectionHeader
        isProminent
        title={t('history.recent')}
        action={{ label: t('history.title'), onPress: () => navigation.navigate('History') }}
      />
      <View style={styles.tiles}>
        {analyses.slice(0, columnCount).map((analysis) => (
          <View key={analysis.id} style={[styles.tile, { width: `${100 / columnCount}%` }]}>
            <AnalysisTile
              analysis={analysis}
              onPress={() => navigation.navigate('Result', { analysisId: analysis.id })}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', marginHorizontal: -TILE_GAP / 2 },
  tile: { paddingHorizontal: TILE_GAP / 2 },
});
