export const treeColors = {
  bark: '#CB8F62',
  barkShade: '#A9694A',
  face: '#4A2A1C',
  cheek: '#F5576C',
  groundShadow: '#2A1650',
  petal: '#FFFFFF',
  fruit: '#E5383B',
  fruitHighlight: '#FFECD2',
  blossomCenter: '#F59E0B',
  bird: { body: '#667EEA', wing: '#4F64CE', breast: '#FFECD2', beak: '#F59E0B' },
  crown: { outer: '#10A373', inner: '#3DCB98' },
  canopy: { physical: '#FDE09A', mental: '#BBDAFF', emotional: '#FFC6DA', spiritual: '#A5EAE0' },
  leaves: {
    green: { light: '#6EE7B7', dark: '#10B981' },
    physical: { light: '#FBBF24', dark: '#F59E0B' },
    mental: { light: '#74B9FF', dark: '#3B82F6' },
    emotional: { light: '#FF8FB5', dark: '#E64E82' },
    spiritual: { light: '#4ECDC4', dark: '#00A59E' },
  },
};

const lightScenery = {
  discGradient: ['#FFF8EC', '#FFECD2', '#FDCDB4'],
  sunGradient: ['#FFF8EC', '#FFECD2', '#FDCDB4'],
  sunGlow: '#FCB69F',
  star: '#FFECD2',
  farHill: '#9B6BC7',
  nearHill: '#5A3880',
  xpTrack: 'rgba(28, 18, 74, 0.33)',
};

/** Colours of the backgrounds behind the tree, by colour scheme. */
export const sceneryColors = {
  light: lightScenery,
  dark: {
    ...lightScenery,
    discGradient: ['#1A1A2E', '#2C2450', '#6B3F78'],
    sunGradient: ['#F1E4DC', '#E2D0DE', '#B9A0DC'],
    farHill: '#5A3880',
    nearHill: '#2E2052',
  },
};
