import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Row, Text } from '@pinecap/mobile/shared/ui';
import { StyleSheet } from 'react-native';
import type { OwnSpot } from '../model/spot-record';
import { useSpotSyncState } from '../model/use-spots';
import { SpotTags } from './SpotTags';

interface SpotRowProps {
  spot: OwnSpot;
  distanceText: string | undefined;
  onPress: () => void;
}

export function SpotRow({ spot, distanceText, onPress }: SpotRowProps) {
  const { t } = useTranslation('spots');
  const { rejection } = useSpotSyncState(spot.id);
  return (
    <Row
      icon="mushroom"
      title={spot.name}
      subtitle={rejection ? t(`rejections.${rejection}`) : spot.note}
      subtitleLineCount={rejection ? undefined : 1}
      trailing={distanceText !== undefined && <Text variant="bodySmallStrong">{distanceText}</Text>}
      onPress={onPress}
      style={styles.row}
    >
      <SpotTags spot={spot} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
