import { Ellipse, G, Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';

export function Face({ y }: { y: number }) {
  return (
    <G transform={`translate(0 ${y})`}>
      <Ellipse cx={-10} cy={4.6} rx={3} ry={2} fill={treeColors.cheek} opacity={0.45} />
      <Ellipse cx={10} cy={4.6} rx={3} ry={2} fill={treeColors.cheek} opacity={0.45} />
      <Path
        d="M-8.6 -.6q2.5 3 5 0M3.6 -.6q2.5 3 5 0M-2.6 5.4q2.6 2.8 5.2 0"
        fill="none"
        stroke={treeColors.face}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}
