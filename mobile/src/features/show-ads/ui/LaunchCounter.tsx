import { useSession } from '@pinecap/mobile/shared/session';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { useEffect, useEffectEvent } from 'react';
import { isAppOpenAdLaunch } from '../model/app-open-schedule';
import { useFullScreenAdStore } from '../model/full-screen-ad';

const launchCountPreference: Preference<number> = {
  scope: 'device',
  key: 'launchCount',
  defaultValue: 0,
};

/** Counts one launch when it mounts, so it belongs where it mounts once per cold start. */
export function LaunchCounter() {
  const { credentials } = useSession();
  const [previousLaunchCount, setLaunchCount] = usePreference(launchCountPreference);

  const countLaunch = useEffectEvent(async () => {
    const launchCount = previousLaunchCount + 1;
    useFullScreenAdStore.setState({
      isAppOpenAdDue: credentials !== null && isAppOpenAdLaunch(launchCount),
    });
    await setLaunchCount(launchCount);
  });

  useEffect(() => void countLaunch(), []);
  return null;
}
