export { IS_ON_WALL, selectVisibleFinds, selectVisibleSpots } from './visibility.repository.ts';
