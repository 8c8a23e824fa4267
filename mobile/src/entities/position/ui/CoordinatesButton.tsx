import type { Point } from '@pinecap/contracts/common';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, showToast, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { StyleSheet } from 'react-native';
import { formatCoordinates } from '../lib/geometry';

/** Shows the coordinates of `point` and copies them when pressed. */
export function CoordinatesButton({ point }: { point: Point }) {
  const { system } = useServices();
  const { t } = useTranslation('map');
  const coordinates = formatCoordinates(point);

  function copyCoordinates() {
    system.copyText(coordinates).then(
      () => showToast(t('position.copied')),
      (error) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Touchable
      aria-label={t('position.copy', { coordinates })}
      onPress={copyCoordinates}
      style={styles.button}
    >
      <Text variant="bodySmallStrong" color="accent" style={styles.text}>
        {coordinates}
      </Text>
      <Icon name="content-copy" size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -spacing.sm,
  },
  text: { flexShrink: 1 },
});
