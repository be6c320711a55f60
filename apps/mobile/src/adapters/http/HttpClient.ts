import { delay } from 'es-toolkit';

import type { ApiResult } from '../../services/ApiResult';
import { type HttpResponse, type ResponseParser, UNREACHABLE } from './responses';
import { runWithTimeout } from './runWithTimeout';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAYS_MS = [500, 2_000];

export type Fetch = (
  url: string,
  init: { method: string; headers: Record<string, string>; body?: string; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'headers' | 'text'>>;

export interface HttpClientOptions {
  /** The server's address, without `/v1`. */
  apiUrl: string;
  fetch: Fetch;
  /** The delay before each retry; its length is the number of retries. */
  retryDelaysMs?: readonly number[];
}

export interface ApiRequest<Value> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Relative to `/v1`. */
  path: string;
  parseResponse: ResponseParser<Value>;
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** False when a repetition after a dropped response would act twice or be refused. */
  canRetry?: boolean;
}

/** Sends JSON requests, with a timeout and retries. A cancelled request is `unreachable`. */
export class HttpClient {
  constructor(private readonly options: HttpClientOptions) {}

  async sendRequest<Value>(request: ApiRequest<Value>): Promise<ApiResult<Value>> {
    const { canRetry = true, signal } = request;
    const { retryDelaysMs = RETRY_DELAYS_MS } = this.options;

    let result = await this.attemptRequest(request);
    for (const delayMs of canRetry ? retryDelaysMs : []) {
      if (result.ok || result.failure.kind !== 'unreachable') break;
      result = await delay(delayMs, { signal }).then(
        () => this.attemptRequest(request),
        () => UNREACHABLE,
      );
    }
    return result;
  }

  private attemptRequest<Value>(request: ApiRequest<Value>): Promise<ApiResult<Value>> {
    return runWithTimeout(
      (signal) => this.fetchResponse(request, signal),
      REQUEST_TIMEOUT_MS,
      request.signal,
    ).then(request.parseResponse, () => UNREACHABLE);
  }

  private async fetchResponse(
    { method, path, body, headers }: ApiRequest<unknown>,
    signal: AbortSignal,
  ): Promise<HttpResponse> {
    const { apiUrl, fetch } = this.options;
    const response = await fetch(`${apiUrl.replace(/\/$/, '')}/v1${path}`, {
      method,
      headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal,
    });
    return { status: response.status, headers: response.headers, body: await response.text() };
  }
}
