import { Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';
import { createHalfLeafPath, type Leaf } from './branchGeometry';

interface LeavesProps {
  leaves: Leaf[];
  color: keyof typeof treeColors.leaves;
}

/** Draws all `leaves` as two paths: their light halves and their dark halves. */
export function Leaves({ leaves, color }: LeavesProps) {
  const { light, dark } = treeColors.leaves[color];
  return (
    <>
      <Path d={leaves.map(leaf => createHalfLeafPath(leaf, -1)).join('')} fill={light} />
      <Path d={leaves.map(leaf => createHalfLeafPath(leaf, 1)).join('')} fill={dark} />
    </>
  );
}
