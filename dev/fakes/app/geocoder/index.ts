import type { Geocoder } from '@pinecap/mobile/shared/platform';

export class FakeGeocoder implements Geocoder {}
