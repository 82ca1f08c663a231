import { useDeferredValue, useMemo } from 'react';
import { ARTICLES } from '../../../content/articles';
import { useAppSelector } from '../../../hooks/store';
import {
  filterEntries,
  pickEntries,
  sortByAvailability,
  type ArticleFilters,
} from '../../../rules/articleFilters';
import { createArticleSearch } from '../../../rules/search/articleSearch';
import { selectArticleEntries } from '../../../store/articles/selectors';

const searchArticles = createArticleSearch(ARTICLES);

/** `unfilteredCount` is the number of articles that match `query` before `filters` apply. */
export function useArticleResults(query: string, filters: ArticleFilters) {
  const allEntries = useAppSelector(selectArticleEntries);
  // Deferred, so that a keystroke renders before its results do.
  const searchText = useDeferredValue(query.trim());

  return useMemo(() => {
    const matches =
      searchText === ''
        ? sortByAvailability(allEntries)
        : pickEntries(allEntries, searchArticles(searchText));
    return {
      entries: filterEntries(matches, filters),
      unfilteredCount: matches.length,
      isSearching: searchText !== '',
    };
  }, [allEntries, searchText, filters]);
}
