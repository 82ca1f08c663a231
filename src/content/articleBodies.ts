import articleBodies from './generated/articleBodies.json';

// Only the Article screen imports this module, which keeps the bodies out of the app's start.
const BODIES_BY_ID: Record<string, string> = articleBodies;

/** Returns the Markdown text of an article. */
export function getArticleBody(articleId: string): string {
  const body = BODIES_BY_ID[articleId];
  if (body === undefined) {
    throw new Error(`No body for articleId "${articleId}"`);
  }
  return body;
}
