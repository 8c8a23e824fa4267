export interface DocumentService {}
