import { memo } from 'react';
import { Ellipse } from 'react-native-svg';
import { getBranchFullness, getTreeStage, type TreeStage } from '../../rules/levels';
import { treeColors } from '../../theme/treeColors';
import type { Category, CategoryCounts } from '../../types/category';
import type { BranchFullness } from './branchGeometry';
import { GrownTree } from './GrownTree';
import { Seedling, Sprout } from './Seed';
import { TREE_SHAPES } from './stageShapes';

export interface TreeProps {
  level: number;
  /** Done quests by category. A branch is as full as its count relative to the highest. */
  questCounts: CategoryCounts;
}

interface StageTreeProps extends BranchFullness {
  stageId: TreeStage['id'];
}

const StageTree = memo(function StageTreeView({ stageId, ...fullness }: StageTreeProps) {
  return (
    <>
      <Ellipse cy={1} rx={34} ry={4} fill={treeColors.groundShadow} opacity={0.16} />
      {stageId === 'sprout' && <Sprout />}
      {stageId === 'seedling' && <Seedling fullness={fullness} />}
      {stageId !== 'sprout' && stageId !== 'seedling' && (
        <GrownTree shape={TREE_SHAPES[stageId]} fullness={fullness} />
      )}
    </>
  );
});

/** SVG content about 150 wide and 135 high, with the foot of the tree at the origin. */
export function Tree({ level, questCounts }: TreeProps) {
  /** Rounded, so that a change too small to see does not redraw the tree. */
  function getFullness(category: Category): number {
    return Math.round(getBranchFullness(questCounts, category) * 100) / 100;
  }

  return (
    <StageTree
      stageId={getTreeStage(level).id}
      physical={getFullness('physical')}
      mental={getFullness('mental')}
      emotional={getFullness('emotional')}
      spiritual={getFullness('spiritual')}
    />
  );
}
