import { memo } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { ChipScroller } from '../../../components/common/ChipScroller';
import { TOPIC_DETAILS } from '../../../content/topics';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import type { ArticleFilters } from '../../../rules/articleFilters';
import { TOPICS } from '../../../types/content';

interface FilterChipsProps {
  filters: ArticleFilters;
  onChange(filters: ArticleFilters): void;
}

export const FilterChips = memo(({ filters, onChange }: FilterChipsProps) => {
  const styles = useStyles();
  return (
    <ChipScroller>
      <Chip
        role="checkbox"
        label="Unread"
        icon={filters.isUnreadOnly ? 'check' : 'book-outline'}
        isSelected={filters.isUnreadOnly}
        onPress={() => onChange({ ...filters, isUnreadOnly: !filters.isUnreadOnly })}
      />
      <View style={styles.divider} />
      <View role="radiogroup" aria-label="Topic" style={styles.topics}>
        <Chip
          role="radio"
          label="All topics"
          isSelected={filters.topic === null}
          onPress={() => onChange({ ...filters, topic: null })}
        />
        {TOPICS.map(topic => (
          <Chip
            key={topic}
            role="radio"
            label={TOPIC_DETAILS[topic].label}
            tone={TOPIC_DETAILS[topic].tone}
            isSelected={filters.topic === topic}
            onPress={() => onChange({ ...filters, topic })}
          />
        ))}
      </View>
    </ChipScroller>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { width: 1, marginHorizontal: 2, marginVertical: 12, backgroundColor: colors.track },
  topics: { flexDirection: 'row', gap: 6 },
}));
