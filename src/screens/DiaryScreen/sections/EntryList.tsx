import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { SearchField } from '../../../components/common/SearchField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { searchEntries } from '../../../rules/diarySearch';
import { formatCount } from '../../../rules/formatting';
import { getId } from '../../../rules/rows';
import {
  CARD_GAP,
  contentColumn,
  FLOATING_BUTTON_CLEARANCE,
  SCREEN_PADDING,
} from '../../../theme/spacing';
import type { DiaryEntry } from '../../../types/diary';
import { useSearchIndexing } from '../hooks/useSearchIndexing';
import { EntryCard } from './EntryCard';
import { SummaryCard } from './SummaryCard';

const BATCH_SIZE = 4;

interface EntryListProps {
  entries: DiaryEntry[];
  draftCard: ReactNode;
}

function renderEntry({ item }: ListRenderItemInfo<DiaryEntry>) {
  return <EntryCard entry={item} />;
}

export function EntryList({ entries, draftCard }: EntryListProps) {
  const listRef = useRef<FlatList<DiaryEntry>>(null);
  const previousEntryCount = useRef(entries.length);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matches = useMemo(() => searchEntries(entries, deferredQuery), [entries, deferredQuery]);
  const resultText =
    deferredQuery === '' ? null : `${formatCount(matches.length, 'entry', 'entries')} found`;
  useAnnouncement(resultText);
  useSearchIndexing(entries);

  // Neither a search nor the scroll position may hide an entry that was just added.
  useEffect(() => {
    if (entries.length > previousEntryCount.current) {
      setQuery('');
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
    previousEntryCount.current = entries.length;
  }, [entries.length]);

  return (
    <FlatList
      ref={listRef}
      data={matches}
      keyExtractor={getId}
      renderItem={renderEntry}
      initialNumToRender={BATCH_SIZE}
      maxToRenderPerBatch={BATCH_SIZE}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField
            testID="diary-search"
            label="Search entries"
            value={query}
            onChangeText={setQuery}
          />
          {resultText === null ? (
            <>
              {draftCard}
              <SummaryCard />
            </>
          ) : (
            <AppText variant="small" color="secondaryText">
              {resultText}
            </AppText>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title="Nothing matches"
          message="Try fewer words, or search for an emotion or a thinking trap."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, padding: SCREEN_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: CARD_GAP },
});
