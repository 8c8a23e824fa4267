import type { Api } from '@pinecap/server/http/api.ts';

export function registerPreviewMapRoutes(_api: Api): void {}
