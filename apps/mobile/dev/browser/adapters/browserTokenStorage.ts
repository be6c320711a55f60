import { del, get, set } from 'idb-keyval';

import type { Tokens, TokenStorage } from '../../../src/services/TokenStorage';

const TOKENS_KEY = 'tokens';

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => (await get<Tokens>(TOKENS_KEY)) ?? null,
  writeTokens: (tokens) => set(TOKENS_KEY, tokens),
  clearTokens: () => del(TOKENS_KEY),
};
