export { useGuidance } from './model/use-guidance';
export { GuidanceMap } from './ui/GuidanceMap';
export { GuidancePanel } from './ui/GuidancePanel';
