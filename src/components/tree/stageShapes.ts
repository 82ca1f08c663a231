import type { TreeStage } from '../../rules/levels';

type TreeFeature = 'canopy' | 'blossoms' | 'fruit' | 'roots' | 'crown' | 'bird';

export interface TreeShape {
  /** Scale that fits the drawing into about 150 by 135 units. */
  zoom: number;
  trunkScale: { x: number; y: number };
  /** Branch length, relative to the young tree's. */
  branchScale: number;
  leafLength: number;
  /** Leaves on a full branch. */
  maxLeafCount: number;
  features: TreeFeature[];
}

type GrownStageId = Exclude<TreeStage['id'], 'sprout' | 'seedling'>;

const matureTree = {
  zoom: 0.86,
  trunkScale: { x: 1.11, y: 1.14 },
  branchScale: 1.35,
  leafLength: 23,
  maxLeafCount: 10,
};

export const TREE_SHAPES: Record<GrownStageId, TreeShape> = {
  sapling: {
    zoom: 1.22,
    trunkScale: { x: 0.89, y: 0.81 },
    branchScale: 0.55,
    leafLength: 20,
    maxLeafCount: 3,
    features: [],
  },
  youngTree: {
    zoom: 1.02,
    trunkScale: { x: 1, y: 1 },
    branchScale: 1,
    leafLength: 22,
    maxLeafCount: 5,
    features: [],
  },
  branchingOut: {
    ...matureTree,
    zoom: 0.93,
    trunkScale: { x: 1.04, y: 1.06 },
    leafLength: 21,
    maxLeafCount: 8,
    features: [],
  },
  inLeaf: { ...matureTree, features: ['canopy'] },
  inBloom: { ...matureTree, features: ['canopy', 'blossoms'] },
  bearingFruit: { ...matureTree, features: ['canopy', 'fruit'] },
  deepRooted: {
    ...matureTree,
    trunkScale: { x: 1.3, y: 1.14 },
    features: ['canopy', 'fruit', 'roots'],
  },
  evergreen: {
    ...matureTree,
    zoom: 0.79,
    trunkScale: { x: 1.38, y: 1.18 },
    features: ['canopy', 'blossoms', 'fruit', 'roots', 'crown', 'bird'],
  },
};
