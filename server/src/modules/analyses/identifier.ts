export interface Candidate {
  scientific: string;
  /** The calibrated probability, from 0 to 1, that the specimen is this species. */
  probability: number;
}

/** What the model saw. It says nothing of edibility, which comes from the species catalog. */
export interface Identification {
  match: Candidate;
  /** The next most likely species, best first. */
  alternatives: Candidate[];
  /** Every species that any of the photos could plausibly show, most likely first. */
  plausibleSpecies: string[];
  photoCount: number;
}

export interface Identifier {
  /** Loads the model. It resolves even when the model cannot be obtained. */
  prepare?(): Promise<void>;
  /**
   * Identifies one specimen from `photos`, newest first. Returns null when the newest shows no
   * mushroom, and throws `IdentifierUnavailableError` when the model is not loaded.
   */
  identifyPhotos(photos: Buffer[]): Promise<Identification | null>;
  close?(): Promise<void>;
}

export class IdentifierUnavailableError extends Error {}
