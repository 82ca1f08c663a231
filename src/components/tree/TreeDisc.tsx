import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { sceneryColors } from '../../theme/treeColors';
import { GradientCircle } from './GradientCircle';
import { Tree, type TreeProps } from './Tree';

/** The tree on a round background of diameter `size`. Decorative. */
export function TreeDisc({ size, ...treeProps }: TreeProps & { size: number }) {
  const { discGradient } = sceneryColors[useTheme().colorScheme];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-88 -148 176 176">
        <GradientCircle cx={0} cy={-60} r={88} colors={discGradient} />
        <Tree {...treeProps} />
      </Svg>
    </View>
  );
}
