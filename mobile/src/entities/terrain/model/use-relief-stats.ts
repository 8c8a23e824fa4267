import type { Terrain } from '@pinecap/contracts/terrain';
import { i18n, useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import type { IconName } from '@pinecap/mobile/shared/ui';
import { getSlopeDirection } from './slope-direction';

export interface TerrainStat {
  label: string;
  /** Undefined while the value is unknown. */
  value?: string;
  /** Read by screen readers in place of `value`. */
  description?: string;
  icon?: IconName;
}

/** Returns what a screen reader says for `stat`. */
export function describeStat({ label, value, description }: TerrainStat): string {
  return `${label}: ${description ?? value ?? i18n.t('loading')}`;
}

/** Formats the elevation and the slope of `terrain` in the user's units. */
export function useReliefStats(terrain: Terrain | undefined): TerrainStat[] {
  const { t } = useTranslation('layers');
  const { formatElevation } = useUnits();
  if (!terrain) return [{ label: t('terrain.elevation') }, { label: t('terrain.slope') }];

  const degrees = Math.round(terrain.slopeDegrees);
  const direction = getSlopeDirection(terrain);
  const slope = direction
    ? {
        value: t('terrain.slopeValue', { degrees, direction: t(`shortDirections.${direction}`) }),
        description: t('terrain.slopeDescription', {
          degrees,
          direction: t(`directions.${direction}`),
        }),
      }
    : { value: t('terrain.level', { degrees }) };
  return [
    { label: t('terrain.elevation'), value: formatElevation(terrain.elevationMeters) },
    { label: t('terrain.slope'), ...slope },
  ];
}
