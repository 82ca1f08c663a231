import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { TOPICS, type Topic } from '../../../types/content';
import { CROSSING_HEIGHT, getSideMargin, MIN_ROW_HEIGHT } from './mapGeometry';
import { Plants } from './Plants';
import { TopicNode } from './TopicNode';
import { Trail } from './Trail';

interface MapRowProps {
  topic: Topic;
  index: number;
  mapWidth: number;
}

export function MapRow({ topic, index, mapWidth }: MapRowProps) {
  const [rowHeight, setRowHeight] = useState(MIN_ROW_HEIGHT);
  const side = index % 2 === 0 ? 'left' : 'right';
  const isLastRow = index === TOPICS.length - 1;

  function measureRow({ nativeEvent }: LayoutChangeEvent) {
    setRowHeight(Math.max(MIN_ROW_HEIGHT, Math.round(nativeEvent.layout.height)));
  }

  return (
    <View onLayout={measureRow} style={styles.row}>
      {!isLastRow && <Trail side={side} mapWidth={mapWidth} rowHeight={rowHeight} />}
      <View style={[styles[side], { marginHorizontal: getSideMargin(mapWidth) }]}>
        <TopicNode topic={topic} side={side} />
        <Plants rowIndex={index} side={side} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: CROSSING_HEIGHT },
  left: { flexDirection: 'row' },
  right: { flexDirection: 'row-reverse' },
});
