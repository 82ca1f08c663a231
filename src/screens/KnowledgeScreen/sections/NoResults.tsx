import { EmptyState } from '../../../components/common/EmptyState';
import { formatCount } from '../../../rules/formatting';

interface NoResultsProps {
  isSearching: boolean;
  /** The number of matches before the filters apply. */
  unfilteredCount: number;
  onClearQuery(): void;
  onClearFilters(): void;
}

export function NoResults(props: NoResultsProps) {
  const { isSearching, unfilteredCount, onClearQuery, onClearFilters } = props;
  if (!isSearching) {
    return (
      <EmptyState
        icon="book-check-outline"
        title="You’re all caught up"
        message="You’ve read everything that’s open here."
        action={{ label: 'Show all articles', onPress: onClearFilters }}
      />
    );
  }
  if (unfilteredCount > 0) {
    return (
      <EmptyState
        icon="filter-outline"
        title="Nothing with these filters"
        message={`Your search finds ${formatCount(unfilteredCount, 'article')} without them.`}
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title="No articles found"
      message="Search works best with a word or two, such as “sleep”, “worry” or “focus”."
      action={{ label: 'Browse articles', onPress: onClearQuery }}
    />
  );
}
