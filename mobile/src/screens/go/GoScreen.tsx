import { MapStatusBar } from '@pinecap/mobile/entities/map';
import { useTileLayers } from '@pinecap/mobile/features/map-layers';
import { GuidanceMap, GuidancePanel, useGuidance } from '@pinecap/mobile/features/navigate-to-spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { IconButton } from '@pinecap/mobile/shared/ui';
import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function GoScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, point } = useRouteParams<'Go'>();
  const topInset = useSafeAreaInsets().top;
  const tileLayers = useTileLayers();
  const state = useGuidance(point, useIsFocused());
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.screen}>
      <MapStatusBar />
      <GuidanceMap name={name} target={point} position={state.fix?.point} tileLayers={tileLayers} />
      <IconButton
        variant="floating"
        icon="chevron-left"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
        style={[styles.backButton, { top: topInset + spacing.md }]}
      />
      <GuidancePanel name={name} target={point} state={state} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', left: spacing.page },
});
