/** A circle in the middle of a square canvas, so `center` is both its x and its y. */
interface CenteredCircle {
  center: number;
  radius: number;
}

/** `fraction` is measured clockwise from the top of the circle, from 0 to 1. */
export function getCirclePoint({ center, radius }: CenteredCircle, fraction: number) {
  const angle = 2 * Math.PI * fraction;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}

function formatCirclePoint(circle: CenteredCircle, fraction: number): string {
  const { x, y } = getCirclePoint(circle, fraction);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path of the clockwise arc between the fractions `start` and `end`. */
export function createArcPath(circle: CenteredCircle, start: number, end: number): string {
  const largeArcFlag = end - start > 0.5 ? 1 : 0;
  const arcCommand = `A${circle.radius} ${circle.radius} 0 ${largeArcFlag} 1`;
  return `M${formatCirclePoint(circle, start)}${arcCommand} ${formatCirclePoint(circle, end)}`;
}
