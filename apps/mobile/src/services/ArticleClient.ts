import type { Article, Locale } from '@property-visit-notes/domain';

import type { ApiResult } from './ApiResult';

export interface ArticleList {
  articles: Article[];
  etag: string | null;
}

export interface ArticleClient {
  /** Resolves with the value null when the list still matches `etag`. Needs no account. */
  listArticles(
    locale: Locale,
    etag: string | null,
    signal?: AbortSignal,
  ): Promise<ApiResult<ArticleList | null>>;
}
