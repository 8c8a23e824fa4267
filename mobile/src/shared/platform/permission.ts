/** `denied` can be requested again. `blocked` can change only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export function mapPermissionResponse(response: {
  status: string;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.status === 'granted' || response.status === 'undetermined') return response.status;
  return response.canAskAgain ? 'denied' : 'blocked';
}
