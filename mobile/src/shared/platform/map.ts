export interface MapService {}
