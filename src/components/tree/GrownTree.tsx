import { G, Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';
import { CATEGORIES, type Category } from '../../types/category';
import { barkStroke, Branch } from './Branch';
import { Face } from './Face';
import type { TreeShape } from './stageShapes';

const TRUNK_PATH =
  'M-23 1Q-26 0 -23 -2C-16 -6 -15.5 -13 -15 -22C-14.5 -33 -11 -41 -21 -55L-18 -57.5Q-12 -52 -8 -50Q-5.5 -50 -6.5 -56L-10 -72L-6.5 -73Q-4 -63 -2 -58Q0 -54 2 -58Q4 -63 6.5 -73L10 -72L6.5 -56Q5.5 -50 8 -50Q12 -52 18 -57.5L21 -55C11 -41 14.5 -33 15 -22C15.5 -13 16 -6 23 -2Q26 0 23 1Q15 3 9 0Q0 5 -9 0Q-15 3 -23 1Z';
const TRUNK_SHADE_PATH =
  'M21 -55C11 -41 14.5 -33 15 -22C15.5 -13 16 -6 23 -2Q26 0 23 1Q15 3 9 0C15 -6 11 -26 11 -35Q11 -45 21 -55Z';
const ROOTS_PATH =
  'M-22 -4Q-34 3 -52 2M-16 -1Q-22 8 -36 10M-3 0Q-4 7 -11 12M22 -4Q34 3 52 2M16 -1Q22 8 36 10M5 0Q7 7 13 11';
const CROWN_PATH =
  'M-62 -36A30 30 0 0 1 -84 -88A33 33 0 0 1 -54 -136A33 33 0 0 1 0 -156A33 33 0 0 1 54 -136A33 33 0 0 1 84 -88A30 30 0 0 1 62 -36Q0 -26 -62 -36Z';

interface GrownTreeProps {
  shape: TreeShape;
  getFullness(category: Category): number;
}

export function GrownTree({ shape, getFullness }: GrownTreeProps) {
  const { zoom, trunkScale, features } = shape;
  return (
    <G transform={`scale(${zoom})`}>
      {features.includes('crown') && (
        <Path d={CROWN_PATH} fill={treeColors.leaves.green.light} opacity={0.7} />
      )}
      {CATEGORIES.map(category => (
        <Branch key={category} category={category} shape={shape} fullness={getFullness(category)} />
      ))}
      {features.includes('roots') && <Path d={ROOTS_PATH} strokeWidth={5} {...barkStroke} />}
      <G transform={`scale(${trunkScale.x} ${trunkScale.y})`}>
        <Path d={TRUNK_PATH} {...barkStroke} fill={treeColors.bark} strokeLinejoin="round" />
        <Path d={TRUNK_SHADE_PATH} fill={treeColors.barkShade} opacity={0.38} />
        <Path d="M-4 -42v6M1 -45v6" {...barkStroke} stroke={treeColors.barkShade} opacity={0.55} />
      </G>
      <Face y={-20.2 * trunkScale.y} />
    </G>
  );
}
