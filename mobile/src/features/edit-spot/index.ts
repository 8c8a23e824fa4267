export { useSpotForm } from './model/use-spot-form';
export { SpotPositionField } from './ui/SpotPositionField';
export { SpotTextFields } from './ui/SpotTextFields';
export { WeakFixSheet } from './ui/WeakFixSheet';
