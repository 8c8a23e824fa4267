import { join } from 'node:path';

/** Describes the import of Andorra from `geoDirectory`, the `geo` part of the reference data. */
export function getAndorraImport(geoDirectory: string) {
  return {
    name: 'europe/andorra',
    osm: join(geoDirectory, 'andorra/andorra.osm.pbf'),
    elevation: [join(geoDirectory, 'andorra/elevation-N42E001.tif')],
    conifers: join(geoDirectory, 'andorra/dominant-leaf-type-iberia.tif'),
    credits: { elevation: 'NASA' },
  };
}
