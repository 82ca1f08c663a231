import { useId } from 'react';
import { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

interface GradientCircleProps {
  cx: number;
  cy: number;
  r: number;
  /** Evenly spaced from top to bottom. */
  colors: string[];
}

export function GradientCircle({ colors, ...circleProps }: GradientCircleProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {colors.map((color, index) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Circle fill={`url(#${gradientId})`} {...circleProps} />
    </>
  );
}
