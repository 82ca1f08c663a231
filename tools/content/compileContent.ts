import path from 'node:path';
import { readArticles } from './articles';
import { readGuides } from './guides';
import { readLicences } from './licences';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');
export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/content/generated');

/** Returns the data of each generated JSON file, keyed by file name. */
export function compileContent(): Record<string, unknown> {
  const sources = readArticles(path.join(CONTENT_DIRECTORY, 'articles'));
  return {
    'articles.json': sources.map(({ article }) => article),
    'articleBodies.json': Object.fromEntries(
      sources.map(({ article, bodyMarkdown }) => [article.id, bodyMarkdown]),
    ),
    'guides.json': readGuides(path.join(CONTENT_DIRECTORY, 'guides')),
    'licences.json': readLicences(),
  };
}
