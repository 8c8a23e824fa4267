export interface AdProvider {}
