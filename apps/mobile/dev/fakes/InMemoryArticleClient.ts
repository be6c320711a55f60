import type { Locale } from '@property-visit-notes/domain';

import type { ApiResult } from '../../src/services/ApiResult';
import type { ArticleClient, ArticleList } from '../../src/services/ArticleClient';
import type { FakeConnection } from './FakeConnection';

export class InMemoryArticleClient implements ArticleClient {
  constructor(private readonly connection: FakeConnection) {}

  listArticles(locale: Locale, etag: string | null): Promise<ApiResult<ArticleList | null>> {
    const { backend } = this.connection;
    return this.connection.runAsAnonymous(() => {
      const articles = backend.articles
        .filter((article) => article.locale === locale)
        .filter(({ publishedAt }) => Date.parse(publishedAt) <= backend.clock.getTime());
      // An ETag is opaque, so the serialized list can stand in for its hash.
      const currentEtag = JSON.stringify(articles);
      return currentEtag === etag ? null : { articles, etag: currentEtag };
    });
  }
}
