import { useAccount, useUpdateAccount } from '@pinecap/mobile/entities/account';
import { useLocationPermission } from '@pinecap/mobile/entities/position';
import { useMutation } from '@tanstack/react-query';
import { useNotificationPermission } from './use-notification-permission';

export function useAlertsSwitch() {
  const { alertsOn } = useAccount();
  const { mutateAsync: updateAccount } = useUpdateAccount();
  const notificationPermission = useNotificationPermission();
  const locationPermission = useLocationPermission();

  const change = useMutation({
    async mutationFn(shouldSwitchOn: boolean) {
      if (shouldSwitchOn) {
        if ((await notificationPermission.requestPermission()) !== 'granted') return 'denied';
        // A denial is no obstacle here, because a spot can serve as the alert area.
        await locationPermission.requestPermission();
      }
      await updateAccount({ alertsOn: shouldSwitchOn });
      return 'saved';
    },
  });

  const { status = 'granted' } = notificationPermission;
  return {
    isOn: change.isPending ? change.variables : alertsOn,
    isSaving: change.isPending,
    error: change.error,
    setIsOn: change.mutate,
    needsNotifications: (alertsOn || change.data === 'denied') && status !== 'granted',
  };
}
