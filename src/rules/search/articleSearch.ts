import type { Article } from '../../types/content';
import { addScore, buildSearchIndex, type ArticleScores, type SearchIndex } from './searchIndex';
import { findMatchingWords } from './wordMatching';
import { isStopWord, splitWords } from './words';

/** Applies to a word that matches by prefix or by spelling correction. */
const INEXACT_MATCH_FACTOR = 0.5;
const STOP_WORD_FACTOR = 0.5;

/** Scores each article that contains one of `words`. A rarer term scores higher (TF-IDF). */
function scoreTerm(term: string, words: string[], index: SearchIndex): [string, number][] {
  const weights: ArticleScores = new Map();
  for (const word of words) {
    const factor = word === term ? 1 : INEXACT_MATCH_FACTOR;
    index.weightsByWord
      .get(word)
      ?.forEach((weight, articleId) => addScore(weights, articleId, weight * factor));
  }
  const inverseFrequency = Math.log(1 + index.articleCount / weights.size);
  return [...weights].map(([articleId, weight]) => [
    articleId,
    Math.log(1 + weight) * inverseFrequency,
  ]);
}

function rankArticles(query: string, index: SearchIndex): string[] {
  // Sorting makes the result, ties included, independent of the word order.
  const terms = [...new Set(splitWords(query))].sort();
  const subjectTerms = terms.every(isStopWord) ? terms : terms.filter(term => !isStopWord(term));
  const scores: ArticleScores = new Map();
  const matchCounts: ArticleScores = new Map();

  for (const term of subjectTerms) {
    const words = findMatchingWords(term, index.vocabulary);
    for (const [articleId, score] of scoreTerm(term, words, index)) {
      addScore(scores, articleId, score);
      addScore(matchCounts, articleId, 1);
    }
  }
  // Stop words affect only the order: "cant sleep" must not return "cant decide".
  for (const term of terms.filter(isStopWord)) {
    for (const [articleId, score] of scoreTerm(term, [term], index)) {
      addScore(scores, articleId, score * STOP_WORD_FACTOR);
    }
  }

  return [...scores]
    .filter(([articleId]) => (matchCounts.get(articleId) ?? 0) >= subjectTerms.length / 2)
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .map(([articleId]) => articleId);
}

/**
 * Returns a function that lists the ids of the articles that match at least half the subject terms
 * of a query, best first. Its first call builds the index.
 */
export function createArticleSearch(articles: Article[]): (query: string) => string[] {
  let index: SearchIndex | undefined;

  return function searchArticles(query) {
    index ??= buildSearchIndex(articles);
    return rankArticles(query, index);
  };
}
