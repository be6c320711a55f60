import type { ChangeAuthor } from '@property-visit-notes/protocol';

import type { ApiResult } from '../../src/services/ApiResult';
import type { DeviceStatus } from '../../src/services/DeviceStatus';
import type { TokenStorage } from '../../src/services/TokenStorage';
import type { FakeBackend } from './backend/FakeBackend';
import { RefusalError } from './backend/RefusalError';
import type { SearchAccess } from './backend/StoredSearch';

export const UNREACHABLE: ApiResult<never> = { ok: false, failure: { kind: 'unreachable' } };

/** One phone's link to the fake backend. It turns a command's outcome into an `ApiResult`. */
export class FakeConnection {
  private isOnline = true;

  constructor(
    readonly backend: FakeBackend,
    private readonly tokenStorage: TokenStorage,
    deviceStatus: DeviceStatus,
  ) {
    deviceStatus.subscribeToConnection((isOnline) => {
      this.isOnline = isOnline;
    });
  }

  async runAsAnonymous<Value>(command: () => Value): Promise<ApiResult<Value>> {
    if (!this.isOnline || !this.backend.isReachable) return UNREACHABLE;
    try {
      return { ok: true, value: command() };
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      if (error.code === 'unauthorized') return { ok: false, failure: { kind: 'sessionExpired' } };
      return { ok: false, failure: { kind: 'refused', code: error.code } };
    }
  }

  runAsUser<Value>(command: (author: ChangeAuthor) => Value): Promise<ApiResult<Value>> {
    const { accounts } = this.backend;
    return this.tokenStorage.readTokens().then(
      (tokens) => this.runAsAnonymous(() => command(accounts.requireAuthor(tokens?.sessionToken))),
      () => UNREACHABLE,
    );
  }

  runAsMember<Value>(
    searchId: string,
    command: (access: SearchAccess) => Value,
  ): Promise<ApiResult<Value>> {
    return this.runAsUser((author) =>
      command({ search: this.backend.requireMembership(searchId, author.userId), author }),
    );
  }
}
