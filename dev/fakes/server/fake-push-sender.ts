import type { PushSender } from '@pinecap/server/modules/alerts/push-sender.ts';

export class FakePushSender implements PushSender {}
