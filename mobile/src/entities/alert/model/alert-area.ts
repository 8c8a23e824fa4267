import type { Account } from '@pinecap/contracts/accounts';
import type { Point } from '@pinecap/contracts/common';

export const ALERT_RADIUS_METERS = 10_000;

export interface AlertArea extends Point {
  /** The name of the spot. Absent when the area surrounds the last position. */
  name?: string;
}

export function getAlertArea(
  newestSpot: AlertArea | undefined,
  { lastLat, lastLon }: Account,
): AlertArea | undefined {
  if (newestSpot) return newestSpot;
  return lastLat !== null && lastLon !== null ? { lat: lastLat, lon: lastLon } : undefined;
}
