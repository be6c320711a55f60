import type { Locale, UserProfile } from '@property-visit-notes/domain';
import type { ProfileUpdate, Session } from '@property-visit-notes/protocol';

import type { ApiResult } from './ApiResult';

export interface AuthClient {
  requestCode(email: string, locale: Locale, signal?: AbortSignal): Promise<ApiResult>;
  /** Does not store the tokens: the caller first checks whose session it is. */
  verifyCode(email: string, code: string, signal?: AbortSignal): Promise<ApiResult<Session>>;
  /** Rotates the tokens in `TokenStorage`. */
  refreshSession(): Promise<ApiResult<Session>>;
  /** Ends the stored session on the server. The caller clears `TokenStorage`. */
  signOut(): Promise<ApiResult>;
  updateProfile(update: ProfileUpdate, signal?: AbortSignal): Promise<ApiResult<UserProfile>>;
  deleteAccount(): Promise<ApiResult>;
}
