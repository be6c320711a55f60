import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import type { RemoteServices } from '../../../src/services/StoreServices';
import {
  buildErrorResponse,
  buildHtmlResponse,
  createStubbedServices,
  dropConnection,
  respondInOrder,
  SEARCH_LIST,
  stallConnection,
  UNREACHABLE,
} from './createStubbedServices';

describe('responses', () => {
  test('reports the API’s own error as refused, without a retry', async () => {
    const { syncClient, requests } = await createStubbedServices(() =>
      buildErrorResponse('membership_required'),
    );

    const result = await syncClient.getChanges('lyon', 0);

    expect(result).toEqual({
      ok: false,
      failure: { kind: 'refused', code: 'membership_required' },
    });
    expect(requests).toHaveLength(1);
  });

  test('reports the Retry-After of a rate limit', async () => {
    const { authClient } = await createStubbedServices(() =>
      buildErrorResponse('rate_limited', { headers: { 'Retry-After': '90' } }),
    );

    const result = await authClient.requestCode('camille@example.com', 'en');

    expect(result).toMatchObject({ failure: { code: 'rate_limited', retryAfterSeconds: 90 } });
  });

  describe.each([
    ['a proxy’s 401', () => buildHtmlResponse(401)],
    ['a proxy’s 403', () => buildHtmlResponse(403)],
    ['a proxy’s 404', () => buildHtmlResponse(404)],
    [
      'a gateway’s JSON 403',
      () => Response.json({ code: 'forbidden', message: '' }, { status: 403 }),
    ],
    [
      'an error code under another status',
      () => buildErrorResponse('membership_required', { status: 404 }),
    ],
    ['a captive portal’s 200', () => buildHtmlResponse(200)],
    ['a 200 with other JSON', () => Response.json({ isCaptive: true })],
    ['the API’s 500', () => buildErrorResponse('internal_error')],
    ['a dropped connection', dropConnection],
  ])('%s', (_title, handleRequest) => {
    test('is unreachable for a GET', async () => {
      const { syncClient } = await createStubbedServices(handleRequest);

      expect(await syncClient.getChanges('lyon', 0)).toEqual(UNREACHABLE);
    });

    test('is unreachable for a DELETE', async () => {
      const { syncClient } = await createStubbedServices(handleRequest);

      expect(await syncClient.deleteVisit('lyon', 'vitton')).toEqual(UNREACHABLE);
    });
  });

  test('keeps an id with reserved characters inside its path segment', async () => {
    const { syncClient, requests } = await createStubbedServices(() => Response.json([]));

    await syncClient.listInvitations('a/b?c');

    expect(requests[0]?.path).toBe('/v1/searches/a%2Fb%3Fc/invitations');
  });
});

describe('retries', () => {
  test('succeeds when a retry is answered', async () => {
    const { syncClient } = await createStubbedServices(
      respondInOrder(dropConnection, () => Response.json(SEARCH_LIST)),
    );

    expect(await syncClient.listSearches()).toEqual({ ok: true, value: SEARCH_LIST });
  });

  test.each<[string, (services: RemoteServices) => Promise<unknown>]>([
    ['requestCode', ({ authClient }) => authClient.requestCode('camille@example.com', 'en')],
    ['verifyCode', ({ authClient }) => authClient.verifyCode('camille@example.com', '123456')],
    ['signOut', ({ authClient }) => authClient.signOut()],
    ['deleteAccount', ({ authClient }) => authClient.deleteAccount()],
    ['createInvitation', ({ syncClient }) => syncClient.createInvitation('lyon')],
    ['revokeMember', ({ syncClient }) => syncClient.revokeMember('lyon', 'alex')],
  ])('sends %s only once', async (_title, callMethod) => {
    const services = await createStubbedServices(dropConnection);

    await callMethod(services);

    expect(services.requests).toHaveLength(1);
  });
});

describe('timers', () => {
  beforeEach(() => void vi.useFakeTimers({ now: 0 }));
  afterEach(() => void vi.useRealTimers());

  test('waits longer before each retry', async () => {
    const { syncClient, requests } = await createStubbedServices(dropConnection, {});

    void syncClient.listSearches();
    await vi.runAllTimersAsync();

    expect(requests.map(({ sentAt }) => sentAt)).toEqual([0, 500, 2_500]);
  });

  test.each([
    ['headers never arrive', stallConnection],
    ['body never ends', () => new Response(new ReadableStream())],
  ])('aborts at 15 s a request whose %s', async (_title, handleRequest) => {
    const { syncClient, requests } = await createStubbedServices(handleRequest, {
      retryDelaysMs: [],
    });

    const result = syncClient.listSearches();
    await vi.runAllTimersAsync();

    expect(await result).toEqual(UNREACHABLE);
    expect(requests[0]?.signal.aborted).toBe(true);
    expect(Date.now()).toBe(15_000);
  });

  test('leaves no timer after a response', async () => {
    const { syncClient } = await createStubbedServices(() => Response.json(SEARCH_LIST));

    await syncClient.listSearches();

    expect(vi.getTimerCount()).toBe(0);
  });

  test.each([
    ['in flight', stallConnection],
    ['between two attempts', dropConnection],
  ])('ends at once a call that is cancelled %s', async (_title, handleRequest) => {
    const { syncClient, requests } = await createStubbedServices(handleRequest, {});
    const controller = new AbortController();
    const result = syncClient.listInvitations('lyon', controller.signal);
    await vi.advanceTimersByTimeAsync(100);

    controller.abort();

    expect(await result).toEqual(UNREACHABLE);
    expect(requests).toHaveLength(1);
    expect(vi.getTimerCount()).toBe(0);
  });

  test('sends nothing for a call that is already cancelled', async () => {
    const { articleClient, requests } = await createStubbedServices(dropConnection);

    await articleClient.listArticles('en', null, AbortSignal.abort());

    expect(requests).toEqual([]);
  });
});
