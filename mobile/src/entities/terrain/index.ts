export { useCoverage, useSunlight, useTerrain } from './api/terrain.queries';
export { describeStat, useReliefStats } from './model/use-relief-stats';
export { TerrainProblem } from './ui/TerrainProblem';
export { TerrainStats } from './ui/TerrainStats';
export { TerrainSummary } from './ui/TerrainSummary';
