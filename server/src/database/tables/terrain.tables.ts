import type { Coverage } from '@pinecap/contracts/terrain';
import type { Generated, JSONColumnType } from 'kysely';
import type { LabelKind } from '../../modules/terrain/features/map-label.ts';
import type { RasterGrid } from '../../modules/terrain/rasters/raster.ts';

export interface TerrainTables {
  regions: {
    id: Generated<number>;
    name: string;
    coverage: JSONColumnType<Coverage['areas'], string | undefined>;
    importedAt: Date;
  };
  rasterBlocks: {
    id: Generated<string>;
    regionId: number;
    dataset: string;
    zooms: string;
    bounds: string;
    grid: JSONColumnType<RasterGrid>;
    data: Buffer;
  };
  featureTiles: {
    layer: string;
    z: number;
    x: number;
    y: number;
    regionId: number;
    data: Buffer;
  };
  mapLabels: {
    regionId: number;
    kind: LabelKind;
    name: string;
    elevationMeters: number | null;
    priority: number;
    minZoom: number;
    x: number;
    y: number;
  };
}
