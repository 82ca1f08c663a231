import type { Category, CategoryCounts } from '../types/category';

const XP_STEP = 100;

interface LevelProgress {
  level: number;
  xpIntoLevel: number;
  /** XP from the start of `level` to the start of the next. */
  xpForLevel: number;
}

export function getLevelProgress(totalXp: number): LevelProgress {
  let level = 1;
  let xpIntoLevel = totalXp;
  while (xpIntoLevel >= XP_STEP * level) {
    xpIntoLevel -= XP_STEP * level;
    level += 1;
  }
  return { level, xpIntoLevel, xpForLevel: XP_STEP * level };
}

export const TREE_STAGES = [
  { id: 'sprout', name: 'Sprout', firstLevel: 1 },
  { id: 'seedling', name: 'Seedling', firstLevel: 2 },
  { id: 'sapling', name: 'Sapling', firstLevel: 3 },
  { id: 'youngTree', name: 'Young tree', firstLevel: 5 },
  { id: 'branchingOut', name: 'Branching out', firstLevel: 7 },
  { id: 'inLeaf', name: 'In leaf', firstLevel: 9 },
  { id: 'inBloom', name: 'In bloom', firstLevel: 12 },
  { id: 'bearingFruit', name: 'Bearing fruit', firstLevel: 16 },
  { id: 'deepRooted', name: 'Deep-rooted', firstLevel: 20 },
  { id: 'evergreen', name: 'Evergreen', firstLevel: 24 },
] as const;

export type TreeStage = (typeof TREE_STAGES)[number];

export function getTreeStage(level: number): TreeStage {
  return TREE_STAGES.filter(stage => stage.firstLevel <= level).at(-1) ?? TREE_STAGES[0];
}

/** Returns the stage after the current one and the XP still needed, or null at the last stage. */
export function getNextTreeStage(totalXp: number): (TreeStage & { remainingXp: number }) | null {
  const { level } = getLevelProgress(totalXp);
  const stage = TREE_STAGES.find(({ firstLevel }) => firstLevel > level);
  if (!stage) {
    return null;
  }
  const requiredXp = (XP_STEP * stage.firstLevel * (stage.firstLevel - 1)) / 2;
  return { ...stage, remainingXp: requiredXp - totalXp };
}

/** Returns the done quests of `category` relative to the leading category, from 0 to 1. */
export function getBranchFullness(questCounts: CategoryCounts, category: Category): number {
  return questCounts[category] / Math.max(1, ...Object.values(questCounts));
}
