export interface AnalysesTables {}
