export interface SpeciesTables {}
