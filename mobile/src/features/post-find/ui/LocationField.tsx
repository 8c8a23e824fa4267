import type { Point } from '@pinecap/contracts/common';
import { PointPicker, StaticMap } from '@pinecap/mobile/entities/map';
import { FixNotice, formatCoordinates, useFreshFix } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { MapTileLayer } from '@pinecap/mobile/shared/platform';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Text } from '@pinecap/mobile/shared/ui';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { FindFormValues, FormLocation } from '../model/find-form';
import { FieldError } from './FieldError';
import { type LocationChoice, LocationChoices } from './LocationChoices';
import { SpotPicker } from './SpotPicker';

export function LocationField({ tileLayers }: { tileLayers: MapTileLayer[] }) {
  const { t } = useTranslation('finds');
  const { field, fieldState } = useController<FindFormValues, 'location'>({ name: 'location' });
  const hasPhoto = useWatch<FindFormValues, 'photo'>({ name: 'photo' }) !== null;
  const [openPicker, setOpenPicker] = useState<'map' | 'spot' | null>(null);
  const [measurementCount, setMeasurementCount] = useState(0);
  const location = field.value;
  const selectedChoice = location?.source === 'camera' ? 'gps' : location?.source;
  const closePicker = () => setOpenPicker(null);

  function pickLocation(nextLocation: FormLocation) {
    field.onChange(nextLocation);
    closePicker();
  }

  function selectChoice(choice: LocationChoice) {
    if (choice !== 'gps') return setOpenPicker(choice);
    setMeasurementCount(measurementCount + 1);
    pickLocation({ source: 'gps', point: null });
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{t('form.location')}</Text>
      {hasPhoto && !location && (
        <Text variant="caption" color="textSecondary">
          {t('form.locationHint')}
        </Text>
      )}
      <LocationChoices selectedChoice={selectedChoice} onSelect={selectChoice} />
      {fieldState.error && (
        <FieldError message={t(location ? 'form.positionRequired' : 'form.locationRequired')} />
      )}
      {selectedChoice === 'gps' && (
        <GpsMeasurement
          key={measurementCount}
          onPoint={(point) => field.onChange({ ...location, point })}
        />
      )}
      {location?.point && (
        <>
          <StaticMap point={location.point} tileLayers={tileLayers} height={132} />
          <Text variant="caption" color="textSecondary">
            {[location.spotName, formatCoordinates(location.point)].filter(Boolean).join(' · ')}
          </Text>
        </>
      )}
      {openPicker === 'map' && (
        <PointPicker
          initialPoint={location?.point}
          tileLayers={tileLayers}
          onPick={(point) => pickLocation({ source: 'map', point })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'spot' && (
        <SpotPicker
          onPick={({ name, lat, lon }) =>
            pickLocation({ source: 'spot', point: { lat, lon }, spotName: name })
          }
          onClose={closePicker}
        />
      )}
    </View>
  );
}

/** Runs the GPS while it is mounted, and reports each better position. */
function GpsMeasurement({ onPoint }: { onPoint: (point: Point) => void }) {
  const freshFix = useFreshFix();
  const point = freshFix.fix?.point;
  const reportPoint = useEffectEvent(onPoint);
  useEffect(() => {
    if (point) reportPoint(point);
  }, [point]);
  return <FixNotice {...freshFix} />;
}

const styles = StyleSheet.create({ field: { gap: spacing.sm, marginTop: spacing.xs } });
