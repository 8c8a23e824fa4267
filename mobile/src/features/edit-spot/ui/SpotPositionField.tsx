import type { Point } from '@pinecap/contracts/common';
import { PointPicker, StaticMap } from '@pinecap/mobile/entities/map';
import { formatCoordinates } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { MapTileLayer } from '@pinecap/mobile/shared/platform';
import { Button, SectionHeader, Text } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';

interface SpotPositionFieldProps {
  point: Point | undefined;
  tileLayers: MapTileLayer[];
  onChange: (point: Point) => void;
}

export function SpotPositionField({ point, tileLayers, onChange }: SpotPositionFieldProps) {
  const { t } = useTranslation('spots');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  return (
    <>
      <SectionHeader
        isProminent
        title={t('form.position')}
        action={point && { label: t('form.adjustPosition'), onPress: openPicker }}
      />
      {point ? (
        <>
          <StaticMap point={point} tileLayers={tileLayers} height={160} />
          <Text variant="caption" color="textSecondary" align="center">
            {formatCoordinates(point)}
          </Text>
        </>
      ) : (
        <Button
          variant="secondary"
          icon="map-outline"
          label={t('form.choosePosition')}
          onPress={openPicker}
        />
      )}
      {isPickerOpen && (
        <PointPicker
          initialPoint={point}
          tileLayers={tileLayers}
          onPick={(pickedPoint) => {
            onChange(pickedPoint);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
