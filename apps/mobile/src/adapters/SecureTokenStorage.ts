import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStorage } from '../services/TokenStorage';

// Both tokens share one entry, so that a rotation is atomic.
const TOKENS_KEY = 'tokens';

export class SecureTokenStorage implements TokenStorage {
  async readTokens(): Promise<Tokens | null> {
    const json = await SecureStore.getItemAsync(TOKENS_KEY);
    return json === null ? null : (JSON.parse(json) as Tokens);
  }

  writeTokens({ sessionToken, refreshToken }: Tokens): Promise<void> {
    return SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify({ sessionToken, refreshToken }), {
      // A sync that is running when the phone locks must still read the tokens.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  }

  clearTokens(): Promise<void> {
    return SecureStore.deleteItemAsync(TOKENS_KEY);
  }
}
