/** Stores photos and other media under slash-separated keys that the server generates. */
export interface PhotoStore {
  putObject(key: string, bytes: Buffer): Promise<void>;
  /** Returns undefined when `key` does not exist. */
  getObject(key: string): Promise<Buffer | undefined>;
  /** Succeeds when `key` does not exist. */
  deleteObject(key: string): Promise<void>;
}
