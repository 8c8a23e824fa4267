import { type CompassHeading, useServices } from '@pinecap/mobile/shared/platform';
import { useEffect, useState } from 'react';

/** Without permission the compass sends no event at all, not even an error. */
const FIRST_HEADING_TIMEOUT_MS = 3000;

/** Returns undefined while the compass starts, and null when it gives no true heading. */
export function useHeading(isEnabled: boolean): CompassHeading | null | undefined {
  const { location } = useServices();
  const [heading, setHeading] = useState<CompassHeading | null>();
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(
      () => setHeading((current) => current ?? null),
      FIRST_HEADING_TIMEOUT_MS,
    );
    const unsubscribe = location.watchHeading(setHeading);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isEnabled, location]);
  return heading;
}
