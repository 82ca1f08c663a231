export const AUDIO_FAILURE_MESSAGE = 'The voice couldn’t play. Read along here.';

/** Text in a header or a footer does not scroll, so it must leave room for the content. */
export const MAX_FIXED_FONT_SCALE = 1.3;
