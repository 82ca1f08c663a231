import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArticleList } from '../../../components/articles/ArticleList';
import { SearchField } from '../../../components/common/SearchField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ArticleFilters } from '../../../rules/articleFilters';
import { formatCount } from '../../../rules/formatting';
import { useArticleResults } from '../hooks/useArticleResults';
import { FilterChips } from './FilterChips';
import { NoResults } from './NoResults';

const NO_FILTERS: ArticleFilters = { topic: null, isUnreadOnly: false };

/** Each increment of `focusRequestCount` remounts the list at its top with the field focused. */
export function ArticleBrowser({ focusRequestCount }: { focusRequestCount: number }) {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { entries, unfilteredCount, isSearching } = useArticleResults(query, filters);
  useAnnouncement(isSearching ? `${formatCount(entries.length, 'article')} found` : null);

  return (
    <ArticleList
      key={focusRequestCount}
      entries={entries}
      header={
        <View style={styles.header}>
          <SearchField
            testID="article-search"
            label="Search articles"
            value={query}
            onChangeText={setQuery}
            autoFocus={focusRequestCount > 0}
          />
          <FilterChips filters={filters} onChange={setFilters} />
        </View>
      }
      emptyState={
        <NoResults
          isSearching={isSearching}
          unfilteredCount={unfilteredCount}
          onClearQuery={() => setQuery('')}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, marginTop: -12 },
});
