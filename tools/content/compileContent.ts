import path from 'node:path';
import { PROJECT_ROOT } from '../projectRoot';
import { readArticles } from './articles';
import { readGuides } from './guides';
import { readLicences } from './licences';

const CONTENT_DIRECTORY = path.join(PROJECT_ROOT, 'content');
export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'src/content/generated');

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
