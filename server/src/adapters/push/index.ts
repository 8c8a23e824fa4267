import type { PushSender } from '../../modules/alerts/push-sender.ts';
import type { Environment } from '../../settings.ts';

export function createPushSender(_environment: Environment): PushSender | null {
  return {};
}
