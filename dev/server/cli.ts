import { applyDevEnvironment } from './dev-environment.ts';

applyDevEnvironment();
await import('@pinecap/server/cli/main.ts');
