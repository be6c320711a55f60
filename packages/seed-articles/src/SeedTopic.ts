import type { Article, ArticleStage, Locale } from '@property-visit-notes/domain';

/** One subject, written once per locale. The first paragraph of a body is its summary in the list. */
export interface SeedTopic extends Record<Locale, Pick<Article, 'title' | 'bodyMarkdown'>> {
  /** The id of each article is `<slug>-<locale>`. */
  slug: string;
  stage: ArticleStage;
}
