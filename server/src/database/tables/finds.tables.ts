export interface FindsTables {}
