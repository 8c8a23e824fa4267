import {
  formatCoordinates,
  useFreshFix,
  useLocationPermission,
} from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { radii, spacing } from '@pinecap/mobile/shared/theme';
import { Button, Card, Notice, Row, Screen, Text, TextButton } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { getEmergencyNumber, INTERNATIONAL_EMERGENCY_NUMBER } from './emergency-number';

const STEPS = [
  { name: 'keep', icon: 'mushroom-outline' },
  { name: 'noRemedies', icon: 'hand-back-left-outline' },
  { name: 'tell', icon: 'clock-outline' },
  { name: 'others', icon: 'account-group-outline' },
] as const;

/** Makes no request, so it works offline. */
export function PoisoningHelpScreen() {
  const { t } = useTranslation('identify');
  const { system } = useServices();
  const number = getEmergencyNumber(system.getLocale().regionCode);
  // A permission prompt must not delay the call, and an old position must not be read out.
  const { fix } = useFreshFix(useLocationPermission().status === 'granted');
  const call = useMutation({
    mutationFn: (phoneNumber: string) => system.openUrl(`tel:${phoneNumber}`),
  });

  return (
    <Screen title={t('help.title')}>
      <Card tone="danger" style={styles.card}>
        <Text role="heading" variant="heading" color="danger">
          {t('help.callNow')}
        </Text>
        <Button
          variant="danger"
          icon="phone"
          label={t('help.call', { number })}
          onPress={() => call.mutate(number)}
          style={styles.callButton}
        />
        {call.isError && (
          <Text role="alert" variant="bodyStrong" color="danger">
            {t('help.callFailed', { number: call.variables })}
          </Text>
        )}
        <Text>
          <Text variant="bodyStrong">{t('help.doNotWait')}</Text> {t('help.delayedSymptoms')}
        </Text>
        {number !== INTERNATIONAL_EMERGENCY_NUMBER && (
          <TextButton
            color="danger"
            label={t('help.callAbroad', { number: INTERNATIONAL_EMERGENCY_NUMBER })}
            onPress={() => call.mutate(INTERNATIONAL_EMERGENCY_NUMBER)}
            style={styles.abroadButton}
          />
        )}
      </Card>
      {fix && (
        <Row icon="crosshairs-gps" title={t('help.position')}>
          <Text selectable>{formatCoordinates(fix.point)}</Text>
        </Row>
      )}
      {STEPS.map(({ name, icon }) => (
        <Row key={name} icon={icon} title={t(`help.steps.${name}.title`)}>
          <Text variant="bodySmall">{t(`help.steps.${name}.message`)}</Text>
        </Row>
      ))}
      <Notice message={t('help.footnote')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  callButton: { minHeight: 64 },
  abroadButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
