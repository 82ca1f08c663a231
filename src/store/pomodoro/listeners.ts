import type { StartListening } from '../types';

export function registerPomodoroListeners(_startListening: StartListening): void {}
