import { G, Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';
import { CATEGORIES } from '../../types/category';
import { barkStroke, BRANCH_LAYOUT } from './Branch';
import type { BranchFullness } from './branchGeometry';
import { Face } from './Face';
import { Leaves } from './Leaves';

const SPROUT_LEAVES = [
  { x: 1, y: -37, angle: -35, length: 24 },
  { x: 1, y: -36, angle: -152, length: 18 },
];

const SHOOTS = {
  lower: { path: 'M0 -23Q5 -32 13 -35', tip: { x: 12.8, y: -34.9, angle: -20 } },
  upper: { path: 'M0 -23Q1 -35 5 -42', tip: { x: 4.9, y: -41.8, angle: -60 } },
};

function SeedBody() {
  return (
    <>
      <Path
        d="M0 -27C8.3 -27 15 -14.9 15 -7.3C15 -3 9 1 0 1C-9 1 -15 -3 -15 -7.3C-15 -14.9 -8.3 -27 0 -27Z"
        fill={treeColors.bark}
      />
      <Path
        d="M0 -27C8.3 -27 15 -14.9 15 -7.3C15 -3 9 1 0 1C16.5 -3 13.5 -16.2 0 -27Z"
        fill={treeColors.barkShade}
        opacity={0.4}
      />
      <Face y={-11.3} />
    </>
  );
}

export function Sprout() {
  return (
    <G transform="scale(1.8)">
      <Path
        d="M0 -24Q-1 -32 1 -38"
        {...barkStroke}
        stroke={treeColors.leaves.green.dark}
        strokeWidth={3}
      />
      <Leaves leaves={SPROUT_LEAVES} color="green" />
      <SeedBody />
    </G>
  );
}

export function Seedling({ fullness }: { fullness: BranchFullness }) {
  return (
    <G transform="scale(1.75)">
      {CATEGORIES.map(category => {
        const { position, transform } = BRANCH_LAYOUT[category];
        const { path, tip } = SHOOTS[position];
        const leaf = { ...tip, length: 12 + 10 * fullness[category] };
        return (
          <G key={category} transform={transform}>
            <Path d={path} strokeWidth={2.6} {...barkStroke} />
            <Leaves leaves={[leaf]} color={category} />
          </G>
        );
      })}
      <SeedBody />
    </G>
  );
}
