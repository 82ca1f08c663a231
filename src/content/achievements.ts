import type { Achievement } from '../types/content';
import achievements from './achievementCatalogue.json';

export const ACHIEVEMENTS = achievements as Achievement[];
