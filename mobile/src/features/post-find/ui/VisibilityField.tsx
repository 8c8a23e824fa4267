import { VISIBILITIES } from '@pinecap/contracts/finds';
import { VISIBILITY_ICONS } from '@pinecap/mobile/entities/find';
import { getDistanceMeters } from '@pinecap/mobile/entities/position';
import { type OwnSpot, useSpots } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Icon, Notice, RadioRow, Text, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { FindFormValues } from '../model/find-form';

/** A find this close to a spot leads a reader to that spot. */
const REVEALING_DISTANCE_METERS = 100;

/** Returns an own spot beside the find that the find's audience cannot see yet. */
function findRevealedSpot(
  spots: OwnSpot[],
  { location, visibility }: Pick<FindFormValues, 'location' | 'visibility'>,
): OwnSpot | undefined {
  const point = location?.point;
  if (!point || visibility === 'private') return undefined;
  const isKnownToAudience = (spot: OwnSpot) =>
    spot.onWall || (spot.sharedFriends && visibility === 'friends');
  return spots.find(
    (spot) =>
      !isKnownToAudience(spot) && getDistanceMeters(spot, point) <= REVEALING_DISTANCE_METERS,
  );
}

export function VisibilityField({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation('finds');
  const isLargeText = useIsLargeText();
  const { field } = useController<FindFormValues, 'visibility'>({ name: 'visibility' });
  const location = useWatch<FindFormValues, 'location'>({ name: 'location' });
  const spots = useSpots();
  const visibility = field.value;
  const revealedSpot = useMemo(
    () => findRevealedSpot(spots, { location, visibility }),
    [spots, location, visibility],
  );
  return (
    <View style={styles.field}>
      <Text variant="label">{t('visibility.label')}</Text>
      {revealedSpot && (
        <Notice tone="warning" message={t('form.spotWarning', { name: revealedSpot.name })} />
      )}
      {VISIBILITIES.map((option) => (
        <RadioRow
          key={option}
          title={t(`visibility.${option}.label`)}
          subtitle={t(`visibility.${option}.description`)}
          trailing={!isLargeText && <Icon name={VISIBILITY_ICONS[option]} color="textSecondary" />}
          isSelected={option === visibility}
          isDisabled={isDisabled}
          onSelect={() => field.onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm, marginTop: spacing.xs } });
