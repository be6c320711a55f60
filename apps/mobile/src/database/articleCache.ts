import type { Database } from './openDatabase';
import { articleLists, type CachedArticleList } from './schema';
import { upsertRows } from './upsertRows';

export function loadArticleLists(database: Database): CachedArticleList[] {
  return database.select().from(articleLists).all();
}

export function saveArticleList(database: Database, list: CachedArticleList): void {
  upsertRows(database, articleLists, [list]);
}
