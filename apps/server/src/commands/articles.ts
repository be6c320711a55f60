import type { Article, Locale } from '@property-visit-notes/domain';
import { and, desc, eq, lte } from 'drizzle-orm';

import { runTransaction } from '../database/Database';
import { articles, seededArticles } from '../database/schema';
import { toIsoString } from '../time';
import type { CommandContext } from './CommandContext';

export function listArticles(
  { database, clock }: CommandContext,
  locale: Locale,
): Promise<Article[]> {
  return database
    .select()
    .from(articles)
    .where(
      and(eq(articles.locale, locale), lte(articles.publishedAt, toIsoString(clock.getTime()))),
    )
    .orderBy(articles.stage, desc(articles.publishedAt), articles.id);
}

/** Inserts each article once per database, so that an editor's edit or withdrawal is final. */
export function seedArticles(
  { database }: CommandContext,
  starterArticles: readonly Article[],
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    for (const article of starterArticles) {
      const insertedRows = await transaction
        .insert(seededArticles)
        .values({ id: article.id })
        .onConflictDoNothing()
        .returning();
      if (insertedRows.length > 0) {
        await transaction.insert(articles).values(article).onConflictDoNothing();
      }
    }
  });
}
