import { Path } from 'react-native-svg';
import { treeColors } from '../../theme/treeColors';
import { Leaves } from './Leaves';

const FAR_ROOTS_PATH =
  'M-18 -26C-22 -8 -38 -7 -46 -3S-58 0 -63 2C-52 5 -42 1 -20 2H20C42 1 52 5 63 2C58 0 54 1 46 -3S22 -8 18 -26Z';
const NEAR_ROOTS_PATH =
  'M-20 -16C-24 -2 -36 1 -45 10C-33 10 -24 4 -15 3C-14 8 -15 11 -17 15C-8 13 -4 6 0 4C4 6 9 12 18 14C15 10 14 7 15 3C24 4 33 10 45 10C36 1 24 -2 20 -16Z';

const GRASS_BLADES = [
  { x: -45, y: -1, angle: -135, length: 14 },
  { x: -45, y: -1, angle: -95, length: 19 },
  { x: -45, y: -1, angle: -58, length: 14 },
  { x: 55, y: 2, angle: -100, length: 13 },
  { x: 55, y: 2, angle: -50, length: 15 },
];

export function Roots() {
  return (
    <>
      <Leaves leaves={GRASS_BLADES} color="green" />
      <Path d={FAR_ROOTS_PATH} fill={treeColors.barkShade} />
      <Path d={NEAR_ROOTS_PATH} fill={treeColors.bark} />
    </>
  );
}
