import { G, Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';
import type { Category } from '../../types/category';
import type { BranchGeometry, BranchPosition } from './branchGeometry';
import { Leaves } from './Leaves';
import { Blossom, Fruit } from './Ornaments';
import type { TreeShape } from './stageShapes';

/** From left to right: physical, mental, emotional, spiritual. */
export const BRANCH_LAYOUT: Record<Category, { position: BranchPosition; transform: string }> = {
  physical: { position: 'lower', transform: 'scale(-1 1)' },
  mental: { position: 'upper', transform: 'scale(-1 1)' },
  emotional: { position: 'upper', transform: 'scale(1 1)' },
  spiritual: { position: 'lower', transform: 'scale(1 1)' },
};

export const barkStroke = {
  fill: 'none',
  stroke: treeColors.bark,
  strokeLinecap: 'round',
} as const;

/** A stage with both ornaments alternates them between clusters. */
function getOrnament({ features }: TreeShape, clusterIndex: number) {
  const ornaments = [
    ...(features.includes('blossoms') ? [Blossom] : []),
    ...(features.includes('fruit') ? [Fruit] : []),
  ];
  return ornaments[clusterIndex] ?? ornaments[0];
}

interface BranchProps {
  category: Category;
  geometry: BranchGeometry;
  shape: TreeShape;
}

export function Branch({ category, geometry, shape }: BranchProps) {
  return (
    <G transform={BRANCH_LAYOUT[category].transform}>
      <Path d={geometry.branchPath} strokeWidth={4.4 * shape.trunkScale.x} {...barkStroke} />
      {geometry.twigPath && <Path d={geometry.twigPath} strokeWidth={3} {...barkStroke} />}
      <Leaves leaves={geometry.leaves} color={category} />
      {geometry.clusterCenters.map(({ x, y }, index) => {
        const Ornament = getOrnament(shape, index);
        return (
          Ornament && (
            <G key={index} transform={`translate(${x} ${y})`}>
              <Ornament />
            </G>
          )
        );
      })}
    </G>
  );
}
