import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { GradientCircle } from '../../../components/tree/GradientCircle';
import { Tree } from '../../../components/tree/Tree';
import { useTheme } from '../../../contexts/ThemeContext';
import { useAppSelector } from '../../../hooks/store';
import { selectDoneQuestCounts } from '../../../store/quests/historySelectors';
import { sceneryColors } from '../../../theme/treeColors';

const STARS_PATH =
  'M168 21q0 5 5 5q-5 0 -5 5q0 -5 -5 -5q5 0 5 -5M186 11q0 3 3 3q-3 0 -3 3q0 -3 -3 -3q3 0 3 -3M343 13q0 4 4 4q-4 0 -4 4q0 -4 -4 -4q4 0 4 -4';
const FAR_HILL_PATH = 'M120 160C190 150 220 128 275 134S340 126 358 118V160Z';
// Extends left of the view box, to span a card that is wider than the drawing.
const NEAR_HILL_PATH = 'M-260 160V146Q-120 164 0 152C90 142 150 160 210 149S310 138 358 150V160Z';

export function TreeScene({ level }: { level: number }) {
  const colors = sceneryColors[useTheme().colorScheme];
  const { byCategory } = useAppSelector(selectDoneQuestCounts);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 358 160" preserveAspectRatio="xMaxYMax meet">
        <Circle cx={272} cy={88} r={112} fill={colors.sunGlow} opacity={0.08} />
        <Circle cx={272} cy={88} r={93} fill={colors.sunGlow} opacity={0.16} />
        <GradientCircle cx={272} cy={88} r={76} colors={colors.sunGradient} />
        <Path d={STARS_PATH} fill={colors.star} opacity={0.7} />
        <Path d={FAR_HILL_PATH} fill={colors.farHill} />
        <Path d={NEAR_HILL_PATH} fill={colors.nearHill} />
        <G transform="translate(272 147)">
          <Tree level={level} questCounts={byCategory} />
        </G>
      </Svg>
    </View>
  );
}
