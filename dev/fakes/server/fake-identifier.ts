import type { Identifier } from '@pinecap/server/modules/analyses/identifier.ts';

export class FakeIdentifier implements Identifier {}
