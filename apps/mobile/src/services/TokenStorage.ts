export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  /** Rejects when the keychain is unavailable, which is no reason to sign out. */
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
