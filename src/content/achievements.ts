import type { Achievement } from '../types/content';
import achievements from './achievements.json';

export const ACHIEVEMENTS = achievements as Achievement[];
