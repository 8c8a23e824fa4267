import { useServices } from '@pinecap/mobile/shared/platform';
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
  const { photos } = useServices();
  const { credentials } = useSession();
  const [previousLaunchCount, setLaunchCount] = usePreference(launchCountPreference);

  const countLaunch = useEffectEvent(async () => {
    // Android can end the process while its photo picker is open, and restart it afterwards.
    if (await photos.isResumingFromPicker()) return;
    const launchCount = previousLaunchCount + 1;
    useFullScreenAdStore.setState({
      isAppOpenAdDue: credentials !== null && isAppOpenAdLaunch(launchCount),
    });
    await setLaunchCount(launchCount);
  });

  useEffect(() => void countLaunch(), []);
  return null;
}
