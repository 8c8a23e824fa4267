/** Ordino, Andorra. Sample spots, finds and terrain lie within 5 km of this point. */
export const SAMPLE_AREA_CENTER = { lat: 42.556, lon: 1.545 };
