export { FakeAdProvider, PREVIEW_AD_OPTIONS } from './FakeAdProvider';
