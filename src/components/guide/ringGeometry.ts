import { createArcPath } from '../circleGeometry';

/** The circle is drawn in a square of this size and scaled to the available space. */
export const CANVAS_SIZE = 320;
export const VIEW_BOX = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`;
export const CENTER = CANVAS_SIZE / 2;
export const RING_RADIUS = 148;
export const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** Left clear at each end of an arc, as a fraction of the ring. */
const ARC_INSET = 3 / 360;

/** `start` and `end` are fractions of the ring, clockwise from the top. */
export interface Arc {
  start: number;
  end: number;
  path: string;
}

/** Divides the ring into arcs in proportion to `durations`. */
export function createArcs(durations: number[]): Arc[] {
  const total = durations.reduce((sum, duration) => sum + duration, 0);
  let offset = 0;
  return durations.map(duration => {
    const start = offset / total + ARC_INSET;
    offset += duration;
    const end = offset / total - ARC_INSET;
    return { start, end, path: createArcPath({ center: CENTER, radius: RING_RADIUS }, start, end) };
  });
}
