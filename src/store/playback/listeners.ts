import type { StartListening } from '../types';

export function registerPlaybackListeners(_startListening: StartListening): void {}
