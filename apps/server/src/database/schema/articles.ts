import { ARTICLE_STAGES } from '@property-visit-notes/domain';
import { sql } from 'drizzle-orm';
import { check, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { localeEnum } from './accounts';
import { isNotBlank, isoTimestamp } from './columns';

export const articleStageEnum = pgEnum('article_stage', ARTICLE_STAGES);

/** Edited by hand in SQL, so the defaults and constraints stand in for request validation. */
export const articles = pgTable(
  'articles',
  {
    id: text()
      .primaryKey()
      .default(sql`gen_random_uuid()`),
    locale: localeEnum().notNull(),
    stage: articleStageEnum().notNull(),
    title: text().notNull(),
    bodyMarkdown: text().notNull(),
    publishedAt: isoTimestamp()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [
    check('articles_id_is_url_safe', sql`${table.id} ~ '^[A-Za-z0-9_-]+$'`),
    check('articles_title_is_not_blank', isNotBlank(table.title)),
    check('articles_body_is_not_blank', isNotBlank(table.bodyMarkdown)),
    check('articles_published_at_is_finite', sql`isfinite(${table.publishedAt})`),
  ],
);

/** The starter articles that were inserted once, and are never inserted again. */
export const seededArticles = pgTable('seeded_articles', { id: text().primaryKey() });
