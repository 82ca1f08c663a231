import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Leaf } from '../../../components/tree/branchGeometry';
import { Leaves } from '../../../components/tree/Leaves';
import type { Category } from '../../../types/category';
import type { Side } from './mapGeometry';

const DRAWING_WIDTH = 54;
const DRAWING_HEIGHT = 28;

function createPlantLeaves(x: number, y: number, height: number): Leaf[] {
  return [
    { x, y, angle: -90, length: height },
    { x: x - 1, y, angle: -148, length: height * 0.78 },
    { x: x + 1, y, angle: -32, length: height * 0.78 },
  ];
}

const LARGE_PLANT = createPlantLeaves(18, 19, 18);
const SMALL_PLANT = createPlantLeaves(40, 25, 12);

/** The plants of consecutive rows. The sequence repeats. */
const ARRANGEMENTS: { leaves: Leaf[]; color: Category }[][] = [
  [
    { leaves: LARGE_PLANT, color: 'spiritual' },
    { leaves: SMALL_PLANT, color: 'physical' },
  ],
  [
    { leaves: LARGE_PLANT, color: 'emotional' },
    { leaves: SMALL_PLANT, color: 'spiritual' },
  ],
  [{ leaves: LARGE_PLANT, color: 'mental' }],
  [
    { leaves: LARGE_PLANT, color: 'physical' },
    { leaves: SMALL_PLANT, color: 'emotional' },
  ],
  [{ leaves: LARGE_PLANT, color: 'emotional' }],
];

/** Decoration in the width that the node leaves free. It is omitted where it does not fit. */
export function Plants({ rowIndex, side }: { rowIndex: number; side: Side }) {
  const [hasSpace, setHasSpace] = useState(false);
  return (
    <View
      aria-hidden
      onLayout={event => setHasSpace(event.nativeEvent.layout.width >= DRAWING_WIDTH)}
      style={[styles.container, side === 'left' && styles.endAligned]}
    >
      {hasSpace && (
        <Svg width={DRAWING_WIDTH} height={DRAWING_HEIGHT}>
          {ARRANGEMENTS[rowIndex % ARRANGEMENTS.length]?.map(plant => (
            <Leaves key={plant.color} {...plant} />
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, height: DRAWING_HEIGHT, marginTop: 44, opacity: 0.85 },
  endAligned: { alignItems: 'flex-end' },
});
