import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getCirclePoint } from '../../../components/circleGeometry';
import { useTheme } from '../../../contexts/ThemeContext';
import type { ToneName } from '../../../theme/colors';

const VIEW_BOX_SIZE = 280;
const CENTER = VIEW_BOX_SIZE / 2;
const RADIUS = 128;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface TimerRingProps {
  /** The elapsed part of the block, from 0 to 1. */
  progress: number;
  tone: ToneName;
}

/** Decorative. Fills its parent, which must be square. */
export function TimerRing({ progress, tone }: TimerRingProps) {
  const { colors, tones } = useTheme();
  const color = tones[tone].fill;
  const knobPoint = getCirclePoint({ center: CENTER, radius: RADIUS }, progress);
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', stroke: color, strokeWidth: 8 };

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle cx={CENTER} cy={CENTER} r={RADIUS - 12} fill={color} opacity={0.1} />
        <Circle cx={CENTER} cy={CENTER} r={RADIUS - 21} fill={colors.card} />
        <Circle {...ring} opacity={0.22} />
        <Circle
          {...ring}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
        <Circle
          cx={knobPoint.x}
          cy={knobPoint.y}
          r={9}
          fill={colors.card}
          stroke={color}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}
