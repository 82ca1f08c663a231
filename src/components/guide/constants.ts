export const AUDIO_FAILURE_MESSAGE = 'The voice couldn’t play. Read along here.';
