import type { Article } from '../../types/content';
import { splitWords } from './words';

const FIELD_WEIGHTS = { title: 4, topic: 2, keywords: 2, summary: 1 };

/** A weight or a score for each article id. */
export type ArticleScores = Map<string, number>;

export interface SearchIndex {
  weightsByWord: Map<string, ArticleScores>;
  vocabulary: string[];
  articleCount: number;
}

export function addScore(scores: ArticleScores, articleId: string, amount: number): void {
  scores.set(articleId, (scores.get(articleId) ?? 0) + amount);
}

/** Builds an inverted index. Each occurrence of a word adds the weight of its field. */
export function buildSearchIndex(articles: Article[]): SearchIndex {
  const weightsByWord = new Map<string, ArticleScores>();

  function indexField(articleId: string, text: string, weight: number): void {
    for (const word of splitWords(text)) {
      const weights = weightsByWord.get(word) ?? new Map<string, number>();
      addScore(weights, articleId, weight);
      weightsByWord.set(word, weights);
    }
  }

  for (const { id, title, topic, keywords, summary } of articles) {
    indexField(id, title, FIELD_WEIGHTS.title);
    indexField(id, topic, FIELD_WEIGHTS.topic);
    indexField(id, keywords.join(' '), FIELD_WEIGHTS.keywords);
    indexField(id, summary, FIELD_WEIGHTS.summary);
  }
  return { weightsByWord, vocabulary: [...weightsByWord.keys()], articleCount: articles.length };
}
