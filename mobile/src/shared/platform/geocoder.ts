export interface Geocoder {}
