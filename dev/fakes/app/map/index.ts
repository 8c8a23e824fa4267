export { FakeMapService } from './FakeMapService';
