import { emailSchema, type Locale, type UserProfile } from '@property-visit-notes/domain';
import {
  type ProfileUpdate,
  profileUpdateSchema,
  type Session,
  sessionRequestSchema,
} from '@property-visit-notes/protocol';

import type { ApiResult } from '../../src/services/ApiResult';
import type { AuthClient } from '../../src/services/AuthClient';
import type { FakeBackend } from './backend/FakeBackend';
import { parseRequest } from './backend/RefusalError';
import type { FakeConnection } from './FakeConnection';

/** Sends no email: every address has the code `FAKE_SIGN_IN_CODE`. */
export class FakeAuthClient implements AuthClient {
  private readonly backend: FakeBackend;

  constructor(private readonly connection: FakeConnection) {
    this.backend = connection.backend;
  }

  requestCode(email: string, locale: Locale): Promise<ApiResult> {
    return this.connection.runAsAnonymous(() =>
      this.backend.accounts.requestCode(parseRequest(emailSchema, email), locale),
    );
  }

  verifyCode(email: string, code: string): Promise<ApiResult<Session>> {
    return this.connection.runAsAnonymous(() => {
      const request = parseRequest(sessionRequestSchema, { email, code });
      return this.backend.accounts.verifyCode(request.email, request.code);
    });
  }

  refreshSession(): Promise<ApiResult<Session>> {
    return this.connection.runAsUser((author) => this.backend.accounts.getSession(author));
  }

  signOut(): Promise<ApiResult> {
    return this.connection.runAsUser(({ sessionId }) =>
      this.backend.accounts.endSession(sessionId),
    );
  }

  updateProfile(update: ProfileUpdate): Promise<ApiResult<UserProfile>> {
    return this.connection.runAsUser(({ userId }) =>
      this.backend.updateProfile(userId, parseRequest(profileUpdateSchema, update)),
    );
  }

  deleteAccount(): Promise<ApiResult> {
    return this.connection.runAsUser(({ userId }) => this.backend.deleteAccount(userId));
  }
}
