import type { NotificationService } from '@pinecap/mobile/shared/platform';

export class FakeNotificationService implements NotificationService {}
