import type { CoreDependencies } from '@pinecap/server/core-dependencies.ts';

export async function seedTerrain(_dependencies: CoreDependencies): Promise<void> {}
