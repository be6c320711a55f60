import type { Article } from '@property-visit-notes/domain';
import { SEED_ARTICLES } from '@property-visit-notes/seed-articles';
import { orderBy } from 'es-toolkit';
import { computed, makeObservable, runInAction } from 'mobx';

import { loadArticleLists, saveArticleList } from '../database/articleCache';
import type { Database } from '../database/openDatabase';
import type { CachedArticleList } from '../database/schema';
import type { ApiResult } from '../services/ApiResult';
import type { StoreServices } from '../services/StoreServices';
import { SUCCESS } from './apiResults';
import type { DeviceStore } from './DeviceStore';
import { createShallowMap } from './observables';

/** The advice articles in the app's language. */
export class ArticleStore {
  private readonly cachedListsByLocale = createShallowMap<CachedArticleList>();

  constructor(
    private readonly database: Database,
    private readonly services: Pick<StoreServices, 'articleClient'>,
    private readonly device: DeviceStore,
  ) {
    for (const list of loadArticleLists(database)) this.cachedListsByLocale.set(list.locale, list);
    makeObservable(this, { list: computed });
  }

  /** Newest first. The starter articles stand in until the server has answered for the locale. */
  get list(): Article[] {
    const { locale } = this.device;
    const articles =
      this.cachedListsByLocale.get(locale)?.articles ??
      SEED_ARTICLES.filter((article) => article.locale === locale);
    return orderBy(articles, ['publishedAt'], ['desc']);
  }

  getArticle(articleId: string): Article | undefined {
    return this.list.find(({ id }) => id === articleId);
  }

  /** Replaces the cached list with the server's. Rejects when SQLite fails. */
  async refreshList(signal?: AbortSignal): Promise<ApiResult> {
    const { locale } = this.device;
    const etag = this.cachedListsByLocale.get(locale)?.etag ?? null;
    const result = await this.services.articleClient.listArticles(locale, etag, signal);
    if (!result.ok) return result;

    if (result.value !== null) {
      const list = { locale, ...result.value };
      saveArticleList(this.database, list);
      runInAction(() => this.cachedListsByLocale.set(locale, list));
    }
    return SUCCESS;
  }
}
