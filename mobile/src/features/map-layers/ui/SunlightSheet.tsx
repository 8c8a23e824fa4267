import type { Point } from '@pinecap/contracts/common';
import type { Sunlight } from '@pinecap/contracts/terrain';
import { useSunlight } from '@pinecap/mobile/entities/terrain';
import { getErrorMessage, useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { Card, Notice, Sheet, Skeleton, Text } from '@pinecap/mobile/shared/ui';
import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { getExposure } from '../model/sunlight';
import { SunlightTimeline } from './SunlightTimeline';

interface SunlightSheetProps {
  point: Point;
  onClose: () => void;
}

export function SunlightSheet({ point, onClose }: SunlightSheetProps) {
  const { t } = useTranslation(['layers', 'common']);
  const [openedAt] = useState(() => dayjs());
  const query = useSunlight(point, openedAt.startOf('day').toISOString());

  function renderContent() {
    if (query.data) {
      return (
        <>
          <SunlightTotal sunlight={query.data} />
          <SunlightTimeline sunlight={query.data} initialTime={openedAt} />
          <SunPeriods sunlight={query.data} />
        </>
      );
    }
    if (query.isPaused) {
      return (
        <Notice
          icon="cloud-off-outline"
          title={t('common:needsInternet')}
          message={t('common:offlineHint')}
        />
      );
    }
    if (query.isError) {
      const action = { label: t('common:actions.retry'), onPress: () => void query.refetch() };
      return <Notice tone="warning" message={getErrorMessage(query.error)} action={action} />;
    }
    return <Skeleton rowCount={2} rowHeight={140} />;
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('sunlight.title')}>
      {renderContent()}
    </Sheet>
  );
}

function SunlightTotal({ sunlight }: { sunlight: Sunlight }) {
  const { t } = useTranslation('layers');

  function formatDuration(minuteCount: number): string {
    const hours = t('sunlight.hours', { value: Math.floor(minuteCount / 60) });
    const minutes = t('sunlight.minutes', { value: minuteCount % 60 });
    if (minuteCount < 60) return minutes;
    return minuteCount % 60 === 0 ? hours : `${hours}\u00A0${minutes}`;
  }

  return (
    <Card tone="accent">
      {sunlight.directSunMinutes === 0 ? (
        <Text variant="title">{t('sunlight.none')}</Text>
      ) : (
        <View>
          <Text variant="title">{formatDuration(sunlight.directSunMinutes)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('sunlight.directSun', { daylight: formatDuration(sunlight.daylightMinutes) })}
          </Text>
        </View>
      )}
      <Text variant="bodySmall">{t(`sunlight.exposure.${getExposure(sunlight)}`)}</Text>
    </Card>
  );
}

function SunPeriods({ sunlight }: { sunlight: Sunlight }) {
  const { t } = useTranslation('layers');
  const timeFormat = t(`sunlight.timeFormat.${useUnits().unitSystem}`);
  const periods = sunlight.periods
    .filter(({ illumination }) => illumination === 'sun')
    .map(({ start, end }) =>
      t('sunlight.period', {
        start: dayjs(start).format(timeFormat),
        end: dayjs(end).format(timeFormat),
      }),
    )
    .join(', ');
  return (
    <View>
      {periods !== '' && <Text variant="captionStrong">{t('sunlight.periods', { periods })}</Text>}
      <Text variant="caption" color="textSecondary">
        {t('sunlight.note')}
      </Text>
    </View>
  );
}
