/** The Player's orb has the same colours in both schemes. */
export const orbColors = {
  gradientStart: '#5568D3',
  gradientEnd: '#764BA2',
  glowCenter: '#FCB69F',
  glowEdge: '#F093FB',
  knob: '#FFECD2',
};

export const ORB_SHADOW = '0 14px 36px rgba(118, 75, 162, 0.33)';
