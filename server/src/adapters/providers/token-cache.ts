interface IssuedToken {
  token: string;
  lifetimeSeconds: number;
}

/** Holds one bearer token. Concurrent callers share a single call of `issueToken`. */
export class TokenCache {
  private current?: { token: string; expiresAtMs: number };
  private renewal?: Promise<string>;

  constructor(private readonly issueToken: () => Promise<IssuedToken>) {}

  async getToken(): Promise<string> {
    if (this.current && Date.now() < this.current.expiresAtMs) return this.current.token;
    this.renewal ??= this.renewToken().finally(() => (this.renewal = undefined));
    return this.renewal;
  }

  /** Keeps a newer token, so that many refusals of `refusedToken` cause one renewal. */
  invalidateToken(refusedToken: string): void {
    if (this.current?.token === refusedToken) this.current = undefined;
  }

  private async renewToken(): Promise<string> {
    const { token, lifetimeSeconds } = await this.issueToken();
    this.current = { token, expiresAtMs: Date.now() + lifetimeSeconds * 1000 };
    return token;
  }
}
