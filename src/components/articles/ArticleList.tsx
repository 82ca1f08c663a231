import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import type { ArticleEntry } from '../../rules/articleProgress';
import { contentColumn, SCREEN_PADDING } from '../../theme/spacing';
import { ArticleCard } from './ArticleCard';
import { LockedArticleCard } from './LockedArticleCard';

interface ArticleListProps {
  entries: ArticleEntry[];
  /** Scrolls with the list. */
  header: ReactElement;
  emptyState?: ReactElement;
}

function getEntryKey({ article }: ArticleEntry): string {
  return article.id;
}

function renderEntry({ item }: ListRenderItemInfo<ArticleEntry>) {
  return item.status === 'locked' ? <LockedArticleCard {...item} /> : <ArticleCard {...item} />;
}

export function ArticleList({ entries, header, emptyState }: ArticleListProps) {
  return (
    <FlatList
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={3}
      // On Android, clipping detaches a focused search field in the header.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: 8, padding: SCREEN_PADDING },
});
