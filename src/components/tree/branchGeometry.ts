import type { Category } from '../../types/category';
import type { TreeShape } from './stageShapes';

// The origin is the foot of the trunk and y points down. Branches are defined for the right side.

export interface Point {
  x: number;
  y: number;
}

/** A point with a direction in degrees, clockwise from the x axis. */
interface Ray extends Point {
  angle: number;
}

export interface Leaf extends Ray {
  length: number;
}

interface QuadraticCurve {
  start: Point;
  control: Point;
  end: Point;
}

/** From 0 to 1 for the branch of each category. */
export type BranchFullness = Record<Category, number>;

export type BranchPosition = 'lower' | 'upper';

/** `start` is on the unscaled trunk. `control` and `end` are offsets from it. */
const BRANCH_CURVES: Record<BranchPosition, QuadraticCurve> = {
  lower: { start: { x: 19.3, y: -56 }, control: { x: 8.7, y: -10 }, end: { x: 28.7, y: -9 } },
  upper: { start: { x: 8.1, y: -72 }, control: { x: 2.9, y: -15 }, end: { x: 12, y: -29 } },
};

const TWIG_ANGLES: Record<BranchPosition, number> = { lower: 62, upper: 48 };
const TWIG_LENGTH = 27;
const SIDE_LEAF_ANGLE = 52;

function moveAlongRay({ x, y, angle }: Ray, forward: number, sideways = 0): Point {
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  return { x: x + forward * cosine - sideways * sine, y: y + forward * sine + sideways * cosine };
}

function formatPoints(...points: Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');
}

/** Returns the point and tangent at `fraction` (0 to 1) of the curve. */
function getCurveRay({ start, control, end }: QuadraticCurve, fraction: number): Ray {
  const interpolate = (from: Point, to: Point) => ({
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  });
  const before = interpolate(start, control);
  const after = interpolate(control, end);
  const angle = (Math.atan2(after.y - before.y, after.x - before.x) * 180) / Math.PI;
  return { ...interpolate(before, after), angle };
}

/** Returns the path of one half of `leaf`. `side` selects the half. */
export function createHalfLeafPath(leaf: Leaf, side: 1 | -1): string {
  const bulge = side * leaf.length * 0.4;
  return `M${formatPoints(leaf)}C${formatPoints(
    moveAlongRay(leaf, leaf.length * 0.18, bulge),
    moveAlongRay(leaf, leaf.length * 0.74, bulge),
    moveAlongRay(leaf, leaf.length),
  )}Z`;
}

/** Returns a scalloped ellipse with `lobeCount` round lobes. */
export function createCloudPath(center: Point, radii: Point, lobeCount: number): string {
  const getVertex = (index: number) => {
    const angle = (2 * Math.PI * (index + 0.5)) / lobeCount;
    return { x: center.x + radii.x * Math.sin(angle), y: center.y - radii.y * Math.cos(angle) };
  };
  const lobeRadius = ((1.9 * (radii.x + radii.y)) / lobeCount).toFixed(1);
  const lobes = Array.from(
    { length: lobeCount },
    (_, index) => `A${lobeRadius} ${lobeRadius} 0 0 1 ${formatPoints(getVertex(index + 1))}`,
  );
  return `M${formatPoints(getVertex(0))}${lobes.join('')}Z`;
}

function createLeafPair(ray: Ray, length: number): Leaf[] {
  return [-1, 1].map(side => ({ ...ray, angle: ray.angle + side * SIDE_LEAF_ANGLE, length }));
}

function scaleBranchCurve(position: BranchPosition, shape: TreeShape): QuadraticCurve {
  const curve = BRANCH_CURVES[position];
  const start = { x: curve.start.x * shape.trunkScale.x, y: curve.start.y * shape.trunkScale.y };
  const addToStart = (offset: Point) => ({
    x: start.x + offset.x * shape.branchScale,
    y: start.y + offset.y * shape.branchScale,
  });
  return { start, control: addToStart(curve.control), end: addToStart(curve.end) };
}

/** `fullness` ranges from 0 (one leaf) to 1 (`shape.maxLeafCount` leaves). */
export function createBranchGeometry(position: BranchPosition, shape: TreeShape, fullness: number) {
  const { leafLength } = shape;
  const curve = scaleBranchCurve(position, shape);
  const branchTip = getCurveRay(curve, 1);
  const fork = getCurveRay(curve, 0.12);
  const twigBase = { ...fork, angle: fork.angle + TWIG_ANGLES[position] };
  const twigTip = { ...twigBase, ...moveAlongRay(twigBase, TWIG_LENGTH) };

  const mainLeaves = [
    { ...branchTip, length: leafLength },
    ...createLeafPair(getCurveRay(curve, 0.95), leafLength * 0.92),
    ...createLeafPair(getCurveRay(curve, 0.58), leafLength * 0.78),
  ];
  const twigLeaves = [
    { ...twigTip, length: leafLength * 0.9 },
    ...createLeafPair(twigTip, leafLength * 0.78),
    ...createLeafPair({ ...twigTip, ...moveAlongRay(twigTip, -11) }, leafLength * 0.6),
  ];
  const leafCount = 1 + Math.round((shape.maxLeafCount - 1) * fullness);
  const leaves = [...mainLeaves, ...twigLeaves].slice(0, leafCount);
  const hasTwig = leafCount > mainLeaves.length;
  const canopyRadius = 16 + 8 * fullness;
  const canopyRays = hasTwig ? [branchTip, twigTip] : [branchTip];

  return {
    branchPath: `M${formatPoints(curve.start)}Q${formatPoints(curve.control, curve.end)}`,
    twigPath: hasTwig ? `M${formatPoints(twigBase)}L${formatPoints(twigTip)}` : null,
    canopyPath: canopyRays
      .map(ray => moveAlongRay(ray, leafLength - canopyRadius + 2))
      .map(center => createCloudPath(center, { x: canopyRadius, y: canopyRadius }, 9))
      .join(''),
    leaves,
    /** Centres of the leaf clusters, where blossoms and fruit attach. */
    clusterCenters: hasTwig ? [curve.end, twigTip] : [curve.end],
  };
}

export type BranchGeometry = ReturnType<typeof createBranchGeometry>;
