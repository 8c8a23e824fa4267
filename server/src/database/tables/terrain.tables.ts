export interface TerrainTables {}
