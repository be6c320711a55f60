import { type Session, sessionSchema } from '@property-visit-notes/protocol';
import { pick } from 'es-toolkit';

import type { ApiResult } from '../../services/ApiResult';
import type { Tokens, TokenStorage } from '../../services/TokenStorage';
import type { ApiRequest, HttpClient } from './HttpClient';
import { createJsonParser, isRefusal, UNREACHABLE } from './responses';

const SESSION_EXPIRED: ApiResult<never> = { ok: false, failure: { kind: 'sessionExpired' } };

interface Refresh {
  refreshToken: string;
  result: Promise<ApiResult<Session>>;
  controller: AbortController;
}

/**
 * Sends requests as the signed-in user. A request uses only the tokens that were stored when it
 * started, or their successors, so it never goes out under an account that signed in meanwhile.
 */
export class AuthorizedHttpClient {
  /** Kept after it succeeds, for the requests whose 401 arrives later. */
  private latestRefresh: Refresh | null = null;

  constructor(
    private readonly httpClient: HttpClient,
    private readonly tokenStorage: TokenStorage,
  ) {}

  sendRequest<Value>(request: ApiRequest<Value>): Promise<ApiResult<Value>> {
    return this.runWithStoredTokens(async (tokens) => {
      const result = await this.sendWithToken(request, tokens);
      if (!isRefusal(result, 'unauthorized')) return result;

      const refreshResult = await this.joinOrStartRefresh(tokens);
      if (!refreshResult.ok) return refreshResult;

      // The refresh token was just accepted, so a second 401 does not prove that the session ended.
      const retryResult = await this.sendWithToken(request, refreshResult.value);
      return isRefusal(retryResult, 'unauthorized') ? UNREACHABLE : retryResult;
    });
  }

  refreshSession(): Promise<ApiResult<Session>> {
    return this.runWithStoredTokens((tokens) => this.joinOrStartRefresh(tokens));
  }

  /** Prevents the refresh in flight from writing to a `TokenStorage` that is about to change. */
  cancelRefresh(): void {
    this.latestRefresh?.controller.abort();
    this.latestRefresh = null;
  }

  private async runWithStoredTokens<Value>(
    operation: (tokens: Tokens) => Promise<ApiResult<Value>>,
  ): Promise<ApiResult<Value>> {
    try {
      const tokens = await this.tokenStorage.readTokens();
      return tokens ? await operation(tokens) : SESSION_EXPIRED;
    } catch {
      // The keychain is unavailable, which says nothing about the session.
      return UNREACHABLE;
    }
  }

  private sendWithToken<Value>(
    request: ApiRequest<Value>,
    { sessionToken }: Tokens,
  ): Promise<ApiResult<Value>> {
    const headers = { ...request.headers, Authorization: `Bearer ${sessionToken}` };
    return this.httpClient.sendRequest({ ...request, headers });
  }

  private async joinOrStartRefresh({ refreshToken }: Tokens): Promise<ApiResult<Session>> {
    const isStored = await this.isTokenStored(refreshToken);
    if (this.latestRefresh?.refreshToken !== refreshToken) {
      if (!isStored) return UNREACHABLE;
      this.cancelRefresh();
      const controller = new AbortController();
      const result = this.rotateTokens(refreshToken, controller.signal).catch(() => UNREACHABLE);
      this.latestRefresh = { refreshToken, result, controller };
    }

    const refresh = this.latestRefresh;
    const result = await refresh.result;
    if (!result.ok && this.latestRefresh === refresh) this.latestRefresh = null;
    return result;
  }

  private async rotateTokens(
    refreshToken: string,
    signal: AbortSignal,
  ): Promise<ApiResult<Session>> {
    const result = await this.httpClient.sendRequest({
      method: 'POST',
      path: '/auth/refresh',
      body: { refreshToken },
      parseResponse: createJsonParser(sessionSchema),
      signal,
    });
    if (!(await this.isTokenStored(refreshToken)) || signal.aborted) return UNREACHABLE;
    // Any other refusal (a rate limit) must not be mistaken for a refusal of the original request.
    if (!result.ok) return isRefusal(result, 'unauthorized') ? SESSION_EXPIRED : UNREACHABLE;

    // Stored before use: using the new tokens invalidates the previous refresh token.
    await this.tokenStorage.writeTokens(pick(result.value, ['sessionToken', 'refreshToken']));
    return result;
  }

  private async isTokenStored(refreshToken: string): Promise<boolean> {
    return (await this.tokenStorage.readTokens())?.refreshToken === refreshToken;
  }
}
