import type { Locale } from './primitives';

export const ARTICLE_STAGES = ['before', 'during', 'after'] as const;
export type ArticleStage = (typeof ARTICLE_STAGES)[number];

export interface Article {
  id: string;
  locale: Locale;
  stage: ArticleStage;
  title: string;
  bodyMarkdown: string;
  publishedAt: string;
}
