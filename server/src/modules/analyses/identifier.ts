export interface Identifier {}
