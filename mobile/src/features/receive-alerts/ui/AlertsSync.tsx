import { roundAlertCoordinate } from '@pinecap/contracts/accounts';
import { useAccount, useUpdateAccount } from '@pinecap/mobile/entities/account';
import { useCurrentPosition } from '@pinecap/mobile/entities/position';
import { useSpots } from '@pinecap/mobile/entities/spot';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useEffect } from 'react';
import { usePushRegistration } from '../model/use-push-registration';

/** Keeps the server's push token and position current, and opens Conditions from an alert. */
export function AlertsSync() {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const { alertsOn } = useAccount();
  const hasSpots = useSpots().length > 0;
  usePushRegistration();
  useEffect(
    () => notifications.subscribeToTaps(() => navigation.navigate('Conditions', {})),
    [navigation, notifications],
  );
  // The newest spot takes precedence, so with one the server has no use for the position.
  return alertsOn && !hasSpots ? <PositionSync /> : null;
}

function PositionSync() {
  const account = useAccount();
  const { point } = useCurrentPosition();
  const isOnline = useIsOnline();
  const { mutate: updateAccount } = useUpdateAccount();
  const lastLat = point && roundAlertCoordinate(point.lat);
  const lastLon = point && roundAlertCoordinate(point.lon);
  const isStored = lastLat === account.lastLat && lastLon === account.lastLon;
  useEffect(() => {
    if (!isOnline || isStored || lastLat === null || lastLon === null) return;
    updateAccount({ lastLat, lastLon });
  }, [isOnline, isStored, lastLat, lastLon, updateAccount]);
  return null;
}
