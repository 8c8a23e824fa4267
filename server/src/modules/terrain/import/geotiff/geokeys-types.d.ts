// The package's own declarations re-export without file extensions, which Node's module
// resolution cannot follow.
declare module 'geotiff-geokeys-to-proj4' {
  export function toProj4(geoKeys: object): {
    proj4: string;
    isGCS: boolean;
    /** Multipliers from the file's units to metres or degrees. */
    conversionParameters: { x: number; y: number; z: number };
    errors: { CRSNotSupported?: number };
  };
}
