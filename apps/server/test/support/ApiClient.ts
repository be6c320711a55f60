import { randomUUID } from 'node:crypto';

import type { Session } from '@property-visit-notes/protocol';

export interface ServerAddress {
  url: string;
  getLastSignInCode(email: string): string;
}

/** Calls the JSON API. Paths are relative to `/v1`. */
export class ApiClient {
  constructor(
    private readonly serverUrl: string,
    public sessionToken?: string,
  ) {}

  /** Resolves with the response, whatever its status. */
  async send(method: string, path: string, body?: unknown) {
    const headers = new Headers();
    if (this.sessionToken) headers.set('authorization', `Bearer ${this.sessionToken}`);
    if (body !== undefined) headers.set('content-type', 'application/json');

    const response = await fetch(`${this.serverUrl}/v1${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  /** Resolves with the body of a successful response, and rejects with `{status, code}` otherwise. */
  private async request(method: string, path: string, requestBody?: unknown) {
    const { status, body } = await this.send(method, path, requestBody);
    if (status < 300) return body;
    const error = new Error(`${method} ${path} returned ${status} ${body.code}: ${body.message}`);
    throw Object.assign(error, { status, code: body.code });
  }

  get(path: string) {
    return this.request('GET', path);
  }

  post(path: string, body?: unknown) {
    return this.request('POST', path, body);
  }

  patch(path: string, body: unknown) {
    return this.request('PATCH', path, body);
  }

  delete(path: string) {
    return this.request('DELETE', path);
  }
}

/** One sign-in of one user. */
class TestUser extends ApiClient {
  readonly id: string;
  readonly email: string;
  refreshToken: string;

  constructor(serverUrl: string, { sessionToken, refreshToken, user }: Session) {
    super(serverUrl, sessionToken);
    this.id = user.id;
    this.email = user.email;
    this.refreshToken = refreshToken;
  }

  async refreshSession() {
    const session = await this.post('/auth/refresh', { refreshToken: this.refreshToken });
    this.sessionToken = session.sessionToken;
    this.refreshToken = session.refreshToken;
  }
}

/** Returns the body of a valid `POST /auth/sessions`, by default for a new account. */
export async function requestCode(server: ServerAddress, email = `${randomUUID()}@example.com`) {
  await new ApiClient(server.url).post('/auth/codes', { email, locale: 'en' });
  return { email, code: server.getLastSignInCode(email) };
}

export async function signIn(server: ServerAddress, email?: string) {
  const credentials = await requestCode(server, email);
  const session = await new ApiClient(server.url).post('/auth/sessions', credentials);
  return new TestUser(server.url, session);
}
