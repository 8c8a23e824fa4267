export interface AdsTables {}
