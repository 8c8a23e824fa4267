export type ImportProblem =
  | 'tooLarge'
  | 'tooManyWaypoints'
  | 'accountFull'
  | 'empty'
  | 'archive'
  | 'kml'
  | 'notGpx'
  | 'notUtf8'
  | 'malformed'
  | 'trackOnly'
  | 'noWaypoints'
  | 'unreadable';

/** A reason to refuse a whole file. */
export class ImportError extends Error {
  constructor(
    readonly problem: ImportProblem,
    message: string,
  ) {
    super(message);
  }
}

export function getImportProblem(error: unknown): ImportProblem {
  return error instanceof ImportError ? error.problem : 'unreadable';
}
