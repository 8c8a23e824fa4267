import type { Illumination } from '@pinecap/contracts/terrain';
import type { IconName } from '@pinecap/mobile/shared/ui';

export const ILLUMINATION_ICONS: Record<Illumination, IconName> = {
  sun: 'white-balance-sunny',
  shade: 'weather-partly-cloudy',
  night: 'weather-night',
};
