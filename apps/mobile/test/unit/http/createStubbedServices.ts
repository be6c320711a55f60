import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@property-visit-notes/protocol';

import { InMemoryTokenStorage } from '../../../dev/fakes/InMemoryTokenStorage';
import { createHttpServices } from '../../../src/adapters/http/createHttpServices';
import { FetchFileTransfer } from '../../fakes/FetchFileTransfer';
import { InMemoryPhotoFiles } from '../../fakes/InMemoryPhotoFiles';

export interface SentRequest {
  path: string;
  sessionToken: string | undefined;
  signal: AbortSignal;
  sentAt: number;
}

export type RequestHandler = (request: SentRequest) => Response | Promise<Response>;

export const API_URL = 'http://127.0.0.1';
export const SEARCH_LIST = { serverTime: 1, searches: [] };
export const UNREACHABLE = { ok: false, failure: { kind: 'unreachable' } };

export function buildTokens(name: string) {
  return { sessionToken: `${name}-session`, refreshToken: `${name}-refresh` };
}

export function buildErrorResponse(code: ErrorCode, init: ResponseInit = {}) {
  return Response.json(
    { code, message: code },
    { status: HTTP_STATUS_BY_ERROR_CODE[code], ...init },
  );
}

export function buildHtmlResponse(status: number) {
  return new Response('<html>Sign in to the Wi-Fi network</html>', { status });
}

export function buildEmptyResponse() {
  return new Response(null, { status: 204 });
}

export function dropConnection(): Promise<Response> {
  return Promise.reject(new Error('connection reset'));
}

/** Never settles, even when the request is aborted. */
export function stallConnection() {
  return new Promise<Response>(() => {});
}

/** Answers each request with the next handler, then keeps the last one. */
export function respondInOrder(...handlers: RequestHandler[]): RequestHandler {
  return (request) => (handlers.length > 1 ? handlers.shift()! : handlers[0]!)(request);
}

/** Returns HTTP services that hold the `old` tokens, on a `fetch` that opens no socket. */
export async function createStubbedServices(
  handleRequest: RequestHandler,
  options: { retryDelaysMs?: number[] } = { retryDelaysMs: [0, 0] },
) {
  const requests: SentRequest[] = [];
  const fetch: typeof globalThis.fetch = async (url, init) => {
    const request = {
      path: String(url).replace(API_URL, ''),
      sessionToken: new Headers(init?.headers).get('Authorization')?.replace('Bearer ', ''),
      signal: init!.signal!,
      sentAt: Date.now(),
    };
    requests.push(request);
    return handleRequest(request);
  };
  const tokenStorage = new InMemoryTokenStorage();
  await tokenStorage.writeTokens(buildTokens('old'));
  const photoFiles = new InMemoryPhotoFiles();
  const fileTransfer = new FetchFileTransfer(photoFiles, fetch);
  const services = createHttpServices({
    apiUrl: API_URL,
    fetch,
    tokenStorage,
    fileTransfer,
    ...options,
  });
  return { ...services, requests, tokenStorage, photoFiles };
}
