import type { GradientProps } from '../../src/services/nativeViews';

export function CssGradient({ colors, start, end }: GradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const background = `linear-gradient(${angle}rad, ${colors.join(', ')})`;
  return <div style={{ position: 'absolute', inset: 0, pointerEvents: 'none', background }} />;
}
