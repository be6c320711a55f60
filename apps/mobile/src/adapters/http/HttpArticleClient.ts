import type { Locale } from '@property-visit-notes/domain';
import { articleListSchema } from '@property-visit-notes/protocol';

import type { ApiResult } from '../../services/ApiResult';
import type { ArticleClient, ArticleList } from '../../services/ArticleClient';
import type { HttpClient } from './HttpClient';
import { createJsonParser, type HttpResponse } from './responses';

const parseArticles = createJsonParser(articleListSchema);

function parseArticleList(response: HttpResponse): ApiResult<ArticleList | null> {
  if (response.status === 304) return { ok: true, value: null };

  const result = parseArticles(response);
  if (!result.ok) return result;
  const etag = response.headers?.get('ETag') ?? null;
  return { ok: true, value: { articles: result.value, etag } };
}

export class HttpArticleClient implements ArticleClient {
  constructor(private readonly httpClient: HttpClient) {}

  listArticles(
    locale: Locale,
    etag: string | null,
    signal?: AbortSignal,
  ): Promise<ApiResult<ArticleList | null>> {
    return this.httpClient.sendRequest({
      method: 'GET',
      path: `/articles?locale=${locale}`,
      headers: etag ? { 'If-None-Match': etag } : {},
      parseResponse: parseArticleList,
      signal,
    });
  }
}
