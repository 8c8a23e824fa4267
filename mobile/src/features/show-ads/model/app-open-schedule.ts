const LAUNCHES_PER_AD = 4;

/** `launchCount` includes the current launch, so it is 1 on the first. */
export function isAppOpenAdLaunch(launchCount: number): boolean {
  return launchCount % LAUNCHES_PER_AD === 0;
}
