import { Ellipse } from 'react-native-svg';
import { getBranchFullness, getTreeStage } from '../../rules/levels';
import { treeColors } from '../../theme/treeColors';
import type { Category, CategoryCounts } from '../../types/category';
import { GrownTree } from './GrownTree';
import { Seedling, Sprout } from './Seed';
import { TREE_SHAPES } from './stageShapes';

export interface TreeProps {
  level: number;
  /** Done quests by category. A branch is as full as its count relative to the highest. */
  questCounts: CategoryCounts;
}

/** SVG content about 150 wide and 135 high, with the foot of the tree at the origin. */
export function Tree({ level, questCounts }: TreeProps) {
  const stageId = getTreeStage(level).id;
  const getFullness = (category: Category) => getBranchFullness(questCounts, category);

  return (
    <>
      <Ellipse cy={1} rx={34} ry={4} fill={treeColors.groundShadow} opacity={0.16} />
      {stageId === 'sprout' && <Sprout />}
      {stageId === 'seedling' && <Seedling getFullness={getFullness} />}
      {stageId !== 'sprout' && stageId !== 'seedling' && (
        <GrownTree shape={TREE_SHAPES[stageId]} getFullness={getFullness} />
      )}
    </>
  );
}
