import type { Locale, UserProfile } from '@property-visit-notes/domain';
import {
  type ProfileUpdate,
  type Session,
  sessionSchema,
  userProfileSchema,
} from '@property-visit-notes/protocol';

import type { ApiResult } from '../../services/ApiResult';
import type { AuthClient } from '../../services/AuthClient';
import type { AuthorizedHttpClient } from './AuthorizedHttpClient';
import type { HttpClient } from './HttpClient';
import { createJsonParser, parseEmptyResponse } from './responses';

export class HttpAuthClient implements AuthClient {
  constructor(
    private readonly httpClient: HttpClient,
    private readonly authorizedClient: AuthorizedHttpClient,
  ) {}

  requestCode(email: string, locale: Locale, signal?: AbortSignal): Promise<ApiResult> {
    return this.httpClient.sendRequest({
      method: 'POST',
      path: '/auth/codes',
      body: { email, locale },
      parseResponse: parseEmptyResponse,
      signal,
      // Each request sends an email and counts toward the hourly limit.
      canRetry: false,
    });
  }

  async verifyCode(email: string, code: string, signal?: AbortSignal): Promise<ApiResult<Session>> {
    const result = await this.httpClient.sendRequest({
      method: 'POST',
      path: '/auth/sessions',
      body: { email, code },
      parseResponse: createJsonParser(sessionSchema),
      signal,
      // A code is accepted once.
      canRetry: false,
    });
    if (result.ok) this.authorizedClient.cancelRefresh();
    return result;
  }

  refreshSession(): Promise<ApiResult<Session>> {
    return this.authorizedClient.refreshSession();
  }

  signOut(): Promise<ApiResult> {
    return this.endSession('/auth/session');
  }

  updateProfile(update: ProfileUpdate, signal?: AbortSignal): Promise<ApiResult<UserProfile>> {
    return this.authorizedClient.sendRequest({
      method: 'PATCH',
      path: '/me',
      body: update,
      parseResponse: createJsonParser(userProfileSchema),
      signal,
    });
  }

  deleteAccount(): Promise<ApiResult> {
    return this.endSession('/me');
  }

  private async endSession(path: string): Promise<ApiResult> {
    const result = await this.authorizedClient.sendRequest({
      method: 'DELETE',
      path,
      parseResponse: parseEmptyResponse,
      // The first request invalidates the token that a retry would carry.
      canRetry: false,
    });
    this.authorizedClient.cancelRefresh();
    return result;
  }
}
