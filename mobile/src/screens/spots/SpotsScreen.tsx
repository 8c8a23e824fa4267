import { useSpotDownload, useSpots } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Button, ContentState, QueryState, Screen } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import { GpxMenu } from './GpxMenu';
import { SpotList } from './SpotList';

export function SpotsScreen() {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const spots = useSpots();
  const headerAction = (
    <View style={styles.headerActions}>
      <GpxMenu spots={spots} />
      <Button
        icon="plus"
        label={t('list.addHere')}
        onPress={() => navigation.navigate('SpotEdit')}
      />
    </View>
  );
  return (
    <Screen
      variant="tab"
      title={t('list.title')}
      headerAction={headerAction}
      isScrollable={spots.length === 0}
    >
      {spots.length === 0 ? <EmptyState /> : <SpotList spots={spots} />}
    </Screen>
  );
}

function EmptyState() {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const download = useSpotDownload();
  if (download.data === undefined && !download.isPaused)
    return <QueryState query={download} skeletonRowHeight={88} />;
  return (
    <ContentState
      icon="map-marker-plus-outline"
      title={t('list.empty')}
      message={t('list.emptyHint')}
      action={{
        label: t('list.openMap'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  headerActions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
