import type { Article } from '../types/content';
import articles from './generated/articles.json';

/** Ordered by topic, then by unlock count. */
export const ARTICLES = articles as Article[];

export function getArticle(articleId: string): Article {
  const article = ARTICLES.find(({ id }) => id === articleId);
  if (!article) {
    throw new Error(`Unknown articleId "${articleId}"`);
  }
  return article;
}
