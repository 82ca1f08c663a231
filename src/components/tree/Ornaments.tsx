import { Circle, G, Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';

const PETALS_PATH =
  'M0 -4A2.9 2.9 0 1 1 3.8 -1.2A2.9 2.9 0 1 1 2.4 3.2A2.9 2.9 0 1 1 -2.4 3.2A2.9 2.9 0 1 1 -3.8 -1.2A2.9 2.9 0 1 1 0 -4Z';
const APPLE_PATH =
  'M0 -3C4 -6 8.5 -3 8 2.5C7.5 8 3 11 0 9.5C-3 11 -7.5 8 -8 2.5C-8.5 -3 -4 -6 0 -3Z';

const lineStroke = { fill: 'none', strokeWidth: 1.6, strokeLinecap: 'round' } as const;

export function Blossom() {
  return (
    <>
      <Path d={PETALS_PATH} fill={treeColors.petal} />
      <Circle r={2.4} fill={treeColors.blossomCenter} />
    </>
  );
}

export function Fruit() {
  return (
    <>
      <Path d={APPLE_PATH} fill={treeColors.fruit} />
      <Path d="M0 -2.5Q0 -6 2 -8" stroke={treeColors.face} {...lineStroke} />
      <Path d="M3.4 -1Q5.4 0 5.2 2.6" stroke={treeColors.fruitHighlight} {...lineStroke} />
    </>
  );
}

/** Perched on the right root, facing the trunk. */
export function Bird() {
  const { body, wing, breast, beak } = treeColors.bird;
  return (
    <G transform="translate(45 -11)">
      <Path d="M-9 -7L-15 -4.5L-9 -2.5Z" fill={beak} />
      <Path d="M-10 -4A7 7 0 0 1 3.5 -6Q7 -2 16 -6Q14 9 0 9Q-11 8 -10 -4Z" fill={body} />
      <Path d="M-10 -1Q-1 -1 0 9Q-9.5 8 -10 -1Z" fill={breast} />
      <Path d="M0 -1Q5 -2 11 -1Q8 7 2.5 4Q0 2 0 -1Z" fill={wing} />
      <Circle cx={-5} cy={-6} r={1.3} fill={treeColors.face} />
    </G>
  );
}
