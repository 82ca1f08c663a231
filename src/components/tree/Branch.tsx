import { Circle, G, Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';
import type { Category } from '../../types/category';
import { createBranchGeometry, type BranchPosition } from './branchGeometry';
import { Leaves } from './Leaves';
import type { TreeShape } from './stageShapes';

/** From left to right: physical, mental, emotional, spiritual. */
export const BRANCH_LAYOUT: Record<Category, { position: BranchPosition; transform: string }> = {
  physical: { position: 'lower', transform: 'scale(-1 1)' },
  mental: { position: 'upper', transform: 'scale(-1 1)' },
  emotional: { position: 'upper', transform: 'scale(1 1)' },
  spiritual: { position: 'lower', transform: 'scale(1 1)' },
};

const PETALS_PATH =
  'M0 -3A2.6 2.6 0 1 1 2.9 -0.9A2.6 2.6 0 1 1 1.8 2.4A2.6 2.6 0 1 1 -1.8 2.4A2.6 2.6 0 1 1 -2.9 -0.9A2.6 2.6 0 1 1 0 -3Z';

export const barkStroke = {
  fill: 'none',
  stroke: treeColors.bark,
  strokeLinecap: 'round',
} as const;

interface BranchProps {
  category: Category;
  shape: TreeShape;
  fullness: number;
}

export function Branch({ category, shape, fullness }: BranchProps) {
  const { position, transform } = BRANCH_LAYOUT[category];
  const geometry = createBranchGeometry(position, shape, fullness);
  const foliageColor = treeColors.leaves[category].light;
  return (
    <G transform={transform}>
      {shape.features.includes('foliage') &&
        geometry.clusterCenters.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={14 + 11 * fullness} fill={foliageColor} opacity={0.3} />
        ))}
      <Path d={geometry.branchPath} strokeWidth={4.4 * shape.trunkScale.x} {...barkStroke} />
      {geometry.twigPath && <Path d={geometry.twigPath} strokeWidth={3} {...barkStroke} />}
      <Leaves leaves={geometry.leaves} color={category} />
      {geometry.clusterCenters.map(({ x, y }) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          {shape.features.includes('fruit') && (
            <>
              <Circle cy={9} r={5.6} fill={treeColors.fruit} stroke={treeColors.fruitHighlight} />
              <Circle cx={-1.8} cy={7.2} r={1.3} fill={treeColors.fruitHighlight} />
            </>
          )}
          {shape.features.includes('blossoms') && (
            <>
              <Path d={PETALS_PATH} fill={treeColors.petal} />
              <Circle r={2} fill={treeColors.blossomCenter} />
            </>
          )}
        </G>
      ))}
    </G>
  );
}
