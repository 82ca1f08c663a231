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

function formatRingPoint(fraction: number): string {
  const angle = 2 * Math.PI * fraction;
  const x = CENTER + RING_RADIUS * Math.sin(angle);
  const y = CENTER - RING_RADIUS * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Divides the ring into arcs in proportion to `durations`. */
export function createArcs(durations: number[]): Arc[] {
  const total = durations.reduce((sum, duration) => sum + duration, 0);
  let offset = 0;
  return durations.map(duration => {
    const start = offset / total + ARC_INSET;
    offset += duration;
    const end = offset / total - ARC_INSET;
    const largeArcFlag = end - start > 0.5 ? 1 : 0;
    const arcCommand = `A${RING_RADIUS} ${RING_RADIUS} 0 ${largeArcFlag} 1`;
    return { start, end, path: `M${formatRingPoint(start)}${arcCommand} ${formatRingPoint(end)}` };
  });
}
