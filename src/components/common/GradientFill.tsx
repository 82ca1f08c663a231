import { useServices } from '../../contexts/ServicesContext';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = {
  vertical: { x: 0, y: 1 },
  horizontal: { x: 1, y: 0 },
  diagonal: { x: 1, y: 1 },
};

interface GradientFillProps {
  colors: string[];
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent. A parent with rounded corners needs `overflow: 'hidden'`. */
export function GradientFill({ colors, direction = 'diagonal' }: GradientFillProps) {
  const { Gradient } = useServices();
  return <Gradient colors={colors} start={START_POINT} end={END_POINTS[direction]} />;
}
