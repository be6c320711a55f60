import { expect, test } from 'vitest';

import {
  buildErrorResponse,
  buildHtmlResponse,
  buildTokens,
  createStubbedServices,
  dropConnection,
  type RequestHandler,
  respondInOrder,
  SEARCH_LIST,
  type SentRequest,
  UNREACHABLE,
} from './createStubbedServices';

const SESSION_EXPIRED = { ok: false, failure: { kind: 'sessionExpired' } };
const SUCCESS = { ok: true, value: SEARCH_LIST };

function isRefreshRequest({ path }: SentRequest) {
  return path === '/v1/auth/refresh';
}

function buildSessionResponse() {
  const user = { id: 'camille', email: '', displayName: '', locale: 'en', createdAt: '' };
  return Response.json({ ...buildTokens('new'), user });
}

function refuseToken() {
  return buildErrorResponse('unauthorized');
}

/** Returns a handler that holds its response until the test calls `sendResponse`. */
function deferResponse() {
  const arrival = Promise.withResolvers<void>();
  const response = Promise.withResolvers<Response>();
  const handleRequest = () => {
    arrival.resolve();
    return response.promise;
  };
  return { handleRequest, arrival: arrival.promise, sendResponse: response.resolve };
}

function createExpiredSession({
  handleRefresh = buildSessionResponse,
  handleOldToken = refuseToken,
}: { handleRefresh?: RequestHandler; handleOldToken?: RequestHandler } = {}) {
  return createStubbedServices((request) => {
    if (isRefreshRequest(request)) return handleRefresh(request);
    return request.sessionToken === 'old-session'
      ? handleOldToken(request)
      : Response.json(SEARCH_LIST);
  });
}

test('refreshes the tokens after a 401 and retries', async () => {
  const { syncClient, tokenStorage } = await createExpiredSession();

  expect(await syncClient.listSearches()).toEqual(SUCCESS);
  expect(await tokenStorage.readTokens()).toEqual(buildTokens('new'));
});

test('shares one refresh between concurrent requests', async () => {
  const { syncClient, requests } = await createExpiredSession();

  const results = await Promise.all([syncClient.listSearches(), syncClient.listSearches()]);

  expect(results).toEqual([SUCCESS, SUCCESS]);
  expect(requests.filter(isRefreshRequest)).toHaveLength(1);
});

test('reuses a finished refresh for a 401 that arrives after it', async () => {
  const slowRequest = deferResponse();
  const { syncClient, requests } = await createExpiredSession({
    handleOldToken: respondInOrder(slowRequest.handleRequest, refuseToken),
  });
  const result = syncClient.listSearches();
  await syncClient.listSearches();

  slowRequest.sendResponse(refuseToken());

  expect(await result).toEqual(SUCCESS);
  expect(requests.filter(isRefreshRequest)).toHaveLength(1);
});

test('refreshes only once when the new token is refused too', async () => {
  const { syncClient, requests } = await createStubbedServices((request) =>
    isRefreshRequest(request) ? buildSessionResponse() : refuseToken(),
  );

  expect(await syncClient.listSearches()).toEqual(UNREACHABLE);
  expect(requests.filter(isRefreshRequest)).toHaveLength(1);
});

test('repeats a refresh whose response was dropped', async () => {
  const { syncClient } = await createExpiredSession({
    handleRefresh: respondInOrder(dropConnection, buildSessionResponse),
  });

  expect(await syncClient.listSearches()).toEqual(SUCCESS);
});

test('starts another refresh at the next call after a failed one', async () => {
  const { syncClient } = await createExpiredSession({
    handleRefresh: respondInOrder(() => buildErrorResponse('rate_limited'), buildSessionResponse),
  });
  await syncClient.listSearches();

  expect(await syncClient.listSearches()).toEqual(SUCCESS);
});

test('reports an expired session when the API refuses the refresh token', async () => {
  const { syncClient } = await createExpiredSession({ handleRefresh: refuseToken });

  expect(await syncClient.listSearches()).toEqual(SESSION_EXPIRED);
});

test('reports an expired session when no tokens are stored', async () => {
  const { syncClient, tokenStorage } = await createExpiredSession();
  await tokenStorage.clearTokens();

  expect(await syncClient.listSearches()).toEqual(SESSION_EXPIRED);
});

test.each([
  ['a proxy’s 401', () => buildHtmlResponse(401)],
  ['a captive portal’s 200', () => buildHtmlResponse(200)],
  ['a rate limit', () => buildErrorResponse('rate_limited')],
])('keeps the session when the refresh gets %s', async (_title, handleRefresh) => {
  const { syncClient, tokenStorage } = await createExpiredSession({ handleRefresh });

  expect(await syncClient.listSearches()).toEqual(UNREACHABLE);
  expect(await tokenStorage.readTokens()).toEqual(buildTokens('old'));
});

test('reports a keychain read error as unreachable', async () => {
  const { syncClient, tokenStorage } = await createExpiredSession();
  tokenStorage.readTokens = () => Promise.reject(new Error('keychain is locked'));

  expect(await syncClient.listSearches()).toEqual(UNREACHABLE);
});

test('does not use new tokens that the keychain failed to store', async () => {
  const { syncClient, tokenStorage, requests } = await createExpiredSession();
  tokenStorage.writeTokens = () => Promise.reject(new Error('keychain is locked'));

  expect(await syncClient.listSearches()).toEqual(UNREACHABLE);
  expect(requests.map(({ sessionToken }) => sessionToken)).not.toContain('new-session');
});

test.each([
  ['sign-out', null],
  ['another account’s sign-in', buildTokens('other')],
])('discards a refresh that finishes after %s', async (_title, tokens) => {
  const refresh = deferResponse();
  const { syncClient, tokenStorage } = await createExpiredSession({
    handleRefresh: refresh.handleRequest,
  });
  const result = syncClient.listSearches();
  await refresh.arrival;

  await (tokens ? tokenStorage.writeTokens(tokens) : tokenStorage.clearTokens());
  refresh.sendResponse(buildSessionResponse());

  expect(await result).toEqual(UNREACHABLE);
  expect(await tokenStorage.readTokens()).toEqual(tokens);
});

test('cancels the refresh in flight at sign-out, before the tokens are cleared', async () => {
  const refresh = deferResponse();
  const { authClient, tokenStorage } = await createExpiredSession({
    handleRefresh: refresh.handleRequest,
    handleOldToken: dropConnection,
  });
  const result = authClient.refreshSession();
  await refresh.arrival;

  await authClient.signOut();
  refresh.sendResponse(buildSessionResponse());

  expect(await result).toEqual(UNREACHABLE);
  expect(await tokenStorage.readTokens()).toEqual(buildTokens('old'));
});

test('does not retry a request under the account that signed in meanwhile', async () => {
  const slowRequest = deferResponse();
  const { authClient, tokenStorage, requests } = await createExpiredSession({
    handleOldToken: slowRequest.handleRequest,
  });
  const result = authClient.deleteAccount();
  await slowRequest.arrival;

  await tokenStorage.writeTokens(buildTokens('other'));
  slowRequest.sendResponse(refuseToken());

  expect(await result).toEqual(UNREACHABLE);
  expect(requests).toHaveLength(1);
});
