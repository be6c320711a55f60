import type { Article, Locale } from '@property-visit-notes/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The server's last response per locale. An empty list is a row; a missing row was never fetched. */
export const articleLists = sqliteTable('articleLists', {
  locale: text().$type<Locale>().primaryKey(),
  etag: text(),
  articles: text({ mode: 'json' }).$type<Article[]>().notNull(),
});
export type CachedArticleList = typeof articleLists.$inferSelect;
