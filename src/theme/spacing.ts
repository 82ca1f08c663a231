export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_TARGET = 44;
const MAX_CONTENT_WIDTH = 600;

/** Bottom padding that lets a list scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 84;

export const radii = { tag: 8, block: 12, button: 14, card: 16, sheet: 20, dialog: 24, round: 999 };

/** Centres content and caps its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
