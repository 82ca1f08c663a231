/** Colours of the knowledge map, by colour scheme. Text keeps a contrast of 4.5 on both hills. */
export const mapColors = {
  light: { trail: '#FFE2C6', trailDots: '#E39A76', farHill: '#FBF5F0', nearHill: '#FCF1E8' },
  dark: { trail: '#322C3F', trailDots: '#A78BFA', farHill: '#16151B', nearHill: '#1A1822' },
};
