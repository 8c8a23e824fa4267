import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useEffect } from 'react';
import { useAccount, useUpdateAccount } from '../api/account.queries';

/** Keeps the account's time zone equal to the phone's. The quota and the alerts use it. */
export function useTimeZoneSync(): void {
  const { timeZone } = useServices().system.getLocale();
  const storedTimeZone = useAccount().timeZone;
  const isOnline = useIsOnline();
  const { mutate: updateAccount } = useUpdateAccount();
  useEffect(() => {
    if (isOnline && timeZone && timeZone !== storedTimeZone) updateAccount({ timeZone });
  }, [isOnline, timeZone, storedTimeZone, updateAccount]);
}
