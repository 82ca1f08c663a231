import { Deferred } from '../../components/common/Deferred';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { getArticleBody } from '../../content/articleBodies';
import { getArticle } from '../../content/articles';
import { TOPIC_DETAILS } from '../../content/topics';
import type { ScreenProps } from '../../types/navigation';
import { ArticleHeading } from './sections/ArticleHeading';
import { CrisisNote } from './sections/CrisisNote';
import { MarkdownBody } from './sections/MarkdownBody';
import { MarkReadButton } from './sections/MarkReadButton';
import { NextSteps } from './sections/NextSteps';

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const article = getArticle(route.params.articleId);
  // The next article reuses this route, so `key` resets the scroll position.
  return (
    <Screen
      key={article.id}
      header={<ScreenHeader title="Article" />}
      footer={<MarkReadButton articleId={article.id} />}
    >
      <ArticleHeading article={article} />
      {TOPIC_DETAILS[article.topic].hasCrisisNote && <CrisisNote />}
      <MarkdownBody markdown={getArticleBody(article.id)} />
      <Deferred>
        <NextSteps article={article} />
      </Deferred>
    </Screen>
  );
}
