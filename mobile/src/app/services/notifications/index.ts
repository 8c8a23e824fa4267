import type { NotificationService } from '@pinecap/mobile/shared/platform';

export function createNotificationService(): NotificationService {
  return {};
}
