/** Values for the `boxShadow` style property. */
export const lightShadows = {
  card: '0 4px 12px rgba(0, 0, 0, 0.06)',
  toast: '0 4px 8px rgba(0, 0, 0, 0.15)',
  floating: '0 4px 10px rgba(102, 126, 234, 0.35)',
  panic: '0 4px 14px rgba(225, 112, 85, 0.35)',
  tabBar: '0 -2px 8px rgba(102, 126, 234, 0.12)',
};

export const darkShadows: typeof lightShadows = {
  card: '0 0 0 rgba(0, 0, 0, 0)',
  toast: '0 4px 14px rgba(0, 0, 0, 0.5)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.5)',
  panic: '0 4px 14px rgba(0, 0, 0, 0.5)',
  tabBar: '0 -1px 0 #333333',
};
