import { G, Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';
import { CATEGORIES } from '../../types/category';
import { barkStroke, Branch, BRANCH_LAYOUT } from './Branch';
import { createBranchGeometry, createCloudPath, type BranchFullness } from './branchGeometry';
import { Face } from './Face';
import { Bird } from './Ornaments';
import { Roots } from './Roots';
import type { TreeShape } from './stageShapes';

const TRUNK_PATH =
  'M-23 1Q-26 0 -23 -2C-16 -6 -15.5 -13 -15 -22C-14.5 -33 -11 -41 -21 -55L-18 -57.5Q-12 -52 -8 -50Q-5.5 -50 -6.5 -56L-10 -72L-6.5 -73Q-4 -63 -2 -58Q0 -54 2 -58Q4 -63 6.5 -73L10 -72L6.5 -56Q5.5 -50 8 -50Q12 -52 18 -57.5L21 -55C11 -41 14.5 -33 15 -22C15.5 -13 16 -6 23 -2Q26 0 23 1Q15 3 9 0Q0 5 -9 0Q-15 3 -23 1Z';
const TRUNK_SHADE_PATH =
  'M21 -55C11 -41 14.5 -33 15 -22C15.5 -13 16 -6 23 -2Q26 0 23 1Q15 3 9 0C15 -6 11 -26 11 -35Q11 -45 21 -55Z';
const OUTER_CROWN_PATH = createCloudPath({ x: 0, y: -97 }, { x: 84, y: 60 }, 15);
const INNER_CROWN_PATH = createCloudPath({ x: 0, y: -103 }, { x: 66, y: 46 }, 13);

interface GrownTreeProps {
  shape: TreeShape;
  fullness: BranchFullness;
}

export function GrownTree({ shape, fullness }: GrownTreeProps) {
  const { zoom, trunkScale, features } = shape;
  const branches = CATEGORIES.map(category => ({
    category,
    geometry: createBranchGeometry(BRANCH_LAYOUT[category].position, shape, fullness[category]),
  }));

  return (
    <G transform={`scale(${zoom})`}>
      {features.includes('crown') && (
        <>
          <Path d={OUTER_CROWN_PATH} fill={treeColors.crown.outer} />
          <Path d={INNER_CROWN_PATH} fill={treeColors.crown.inner} />
        </>
      )}
      {/* All canopies come first, so that none covers a neighbouring branch. */}
      {features.includes('canopy') &&
        branches.map(({ category, geometry }) => (
          <Path
            key={category}
            d={geometry.canopyPath}
            transform={BRANCH_LAYOUT[category].transform}
            fill={treeColors.canopy[category]}
          />
        ))}
      {branches.map(branch => (
        <Branch key={branch.category} shape={shape} {...branch} />
      ))}
      {features.includes('roots') && <Roots />}
      <G transform={`scale(${trunkScale.x} ${trunkScale.y})`}>
        <Path d={TRUNK_PATH} {...barkStroke} fill={treeColors.bark} strokeLinejoin="round" />
        <Path d={TRUNK_SHADE_PATH} fill={treeColors.barkShade} opacity={0.38} />
        <Path d="M-4 -42v6M1 -45v6" {...barkStroke} stroke={treeColors.barkShade} opacity={0.55} />
      </G>
      <Face y={-20.2 * trunkScale.y} />
      {features.includes('bird') && <Bird />}
    </G>
  );
}
