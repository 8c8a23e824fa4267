import { type UnitSystem, useServices } from '@pinecap/mobile/shared/platform';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { useMemo } from 'react';
import { createUnitFormatters } from './formatters';

const unitSystemPreference: Preference<UnitSystem | null> = {
  scope: 'device',
  key: 'unitSystem',
  defaultValue: null,
};

/** Returns formatters for the chosen units, which default to those of the phone's region. */
export function useUnits() {
  const { system } = useServices();
  const [chosenUnitSystem, setUnitSystem] = usePreference(unitSystemPreference);
  return useMemo(() => {
    const unitSystem = chosenUnitSystem ?? system.getLocale().unitSystem;
    return { unitSystem, setUnitSystem, ...createUnitFormatters(unitSystem) };
  }, [chosenUnitSystem, setUnitSystem, system]);
}
