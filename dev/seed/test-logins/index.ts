import type { CoreDependencies } from '@pinecap/server/core-dependencies.ts';
import type { Api } from '@pinecap/server/http/api.ts';

export async function seedTestLogins(_dependencies: CoreDependencies): Promise<void> {}

export function registerTestLoginRoutes(_api: Api, _dependencies: CoreDependencies): void {}
