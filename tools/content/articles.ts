import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseYaml } from 'yaml';
import * as z from 'zod';
import { categorySchema } from '../../src/types/category';
import { TOPICS, type Article, type Topic, type UnlockRule } from '../../src/types/content';

const WORDS_PER_MINUTE = 200;

const frontMatterSchema = z.strictObject({
  title: z.string(),
  summary: z.string(),
  keywords: z.array(z.string()),
  unlock: z.string().regex(/^(start|(quests|physical|mental|emotional|spiritual) \d+)$/),
  technique: z.string().optional(),
});

interface ArticleSource {
  article: Article;
  bodyMarkdown: string;
}

export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter(token => /[\p{L}\d]/u.test(token)).length;
}

function parseUnlockRule(text: string): UnlockRule {
  const [kind, countText = '0'] = text.split(' ');
  const count = Number(countText);
  return kind === 'start' || kind === 'quests'
    ? { type: kind, count, category: null }
    : { type: 'category', count, category: categorySchema.parse(kind) };
}

function readArticle(filePath: string, topic: Topic): ArticleSource {
  const text = readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n');
  const [, frontMatterText = '', body = ''] = /^---\n(.*?)\n---\n(.*)$/s.exec(text) ?? [];
  const frontMatter = frontMatterSchema.safeParse(parseYaml(frontMatterText));
  if (!frontMatter.success) {
    throw new Error(`Invalid front matter in ${filePath}:\n${z.prettifyError(frontMatter.error)}`);
  }
  const { title, summary, keywords, unlock, technique } = frontMatter.data;
  return {
    article: {
      id: path.basename(filePath, '.md'),
      topic,
      title,
      summary,
      keywords,
      readMinutes: Math.ceil(countWords(body) / WORDS_PER_MINUTE),
      unlockRule: parseUnlockRule(unlock),
      techniqueId: technique ?? null,
    },
    bodyMarkdown: body.trim(),
  };
}

/** Reads `<articlesDirectory>/<topic>/<id>.md`, ordered by topic and then by unlock count. */
export function readArticles(articlesDirectory: string): ArticleSource[] {
  const filePaths = readdirSync(articlesDirectory, { recursive: true, encoding: 'utf8' });
  return TOPICS.flatMap(topic =>
    filePaths
      .filter(filePath => path.dirname(filePath) === topic && filePath.endsWith('.md'))
      .map(filePath => readArticle(path.join(articlesDirectory, filePath), topic))
      .sort((first, second) => first.article.unlockRule.count - second.article.unlockRule.count),
  );
}
