import type { QuestTemplate } from '../types/content';
import emotional from './quests/emotional.json';
import mental from './quests/mental.json';
import physical from './quests/physical.json';
import spiritual from './quests/spiritual.json';

export const QUEST_TEMPLATES = [
  ...physical,
  ...mental,
  ...emotional,
  ...spiritual,
] as QuestTemplate[];

export const QUEST_TEMPLATES_BY_ID: ReadonlyMap<string, QuestTemplate> = new Map(
  QUEST_TEMPLATES.map(template => [template.id, template]),
);
