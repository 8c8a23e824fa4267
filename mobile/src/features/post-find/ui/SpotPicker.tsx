import { type OwnSpot, searchSpots, useSpots } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, spacing } from '@pinecap/mobile/shared/theme';
import { ContentState, IconButton, Row, SearchField } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { FlatList, Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

interface SpotPickerProps {
  onPick: (spot: OwnSpot) => void;
  onClose: () => void;
}

/** A full-screen, searchable list of the user's spots. Open while mounted. */
export function SpotPicker({ onPick, onClose }: SpotPickerProps) {
  const styles = useStyles();
  const { t } = useTranslation(['finds', 'common']);
  const spots = useSpots();
  const [searchText, setSearchText] = useState('');
  return (
    <Modal animationType="slide" aria-label={t('form.chooseSpot')} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <View style={styles.header}>
            <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
            <View style={styles.search}>
              <SearchField
                label={t('form.searchSpots')}
                value={searchText}
                onChangeText={setSearchText}
              />
            </View>
          </View>
          <FlatList
            data={searchSpots(spots, searchText)}
            keyExtractor={(spot) => spot.id}
            renderItem={({ item: spot }) => (
              <Row
                icon="map-marker"
                title={spot.name}
                subtitle={spot.note}
                subtitleLineCount={1}
                onPress={() => onPick(spot)}
              />
            )}
            ListEmptyComponent={
              <ContentState
                icon="map-marker-outline"
                title={t(spots.length === 0 ? 'form.noSpots' : 'form.noMatchingSpots')}
              />
            }
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createUseStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.page,
  },
  search: { flex: 1 },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.page },
}));
