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
      <Svg width={size} height={size} viewBox="-86 -148 172 172">
        <GradientCircle cx={0} cy={-62} r={86} colors={discGradient} />
        <Tree {...treeProps} />
      </Svg>
    </View>
  );
}
