import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { contentColumn, SCREEN_PADDING } from '../../../theme/spacing';
import { TOPICS } from '../../../types/content';
import { Hills } from '../map/Hills';
import { MapLegend } from '../map/MapLegend';
import { MapRow } from '../map/MapRow';

/** Used until the first layout event. */
const INITIAL_WIDTH = 390;
/** Enough to fill a phone's screen. The other rows mount in a background render. */
const INITIAL_ROW_COUNT = 6;

export function KnowledgeMap() {
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  const rowCount = useDeferredValue<number>(TOPICS.length, INITIAL_ROW_COUNT);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Hills />
      <View style={styles.column} onLayout={onLayout}>
        {TOPICS.slice(0, rowCount).map((topic, index) => (
          <MapRow key={topic} topic={topic} index={index} mapWidth={width} />
        ))}
        <MapLegend />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { ...contentColumn, paddingTop: 12, paddingBottom: SCREEN_PADDING },
});
