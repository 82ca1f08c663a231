import { StyleSheet, View } from 'react-native';
import { ArticleCard } from '../../../components/articles/ArticleCard';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { TechniqueRow } from '../../../components/TechniqueRow';
import { getTechnique } from '../../../content/techniques';
import { useAppSelector } from '../../../hooks/store';
import { selectNextUnread } from '../../../store/articles/selectors';
import type { Article } from '../../../types/content';

/** The related technique and the next unread article, where they exist. */
export function NextSteps({ article }: { article: Article }) {
  const nextEntry = useAppSelector(state => selectNextUnread(state, article));
  return (
    <>
      {article.techniqueId !== null && (
        <View style={styles.section}>
          <SectionHeader title="Try it now" />
          <RowGroup>
            <TechniqueRow technique={getTechnique(article.techniqueId)} />
          </RowGroup>
        </View>
      )}
      {nextEntry && (
        <View style={styles.section}>
          <SectionHeader title="Read next" />
          <ArticleCard {...nextEntry} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 12 },
});
