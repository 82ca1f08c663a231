import type { Category } from '../types/category';
import type { QuestTemplate } from '../types/content';
import type { LocalDate } from '../types/fields';
import type { DailyQuest } from '../types/progress';
import { shiftDate } from './dates';
import { listQuestsBetween, type TemplatesById } from './questSets';
import { pickRandomItem, type Random } from './random';

const REPEAT_WINDOW_DAYS = 7;
const EASE_IN_SET_COUNT = 3;
const EASE_IN_ABSENCE_DAYS = 3;
const EASE_IN_MAX_MINUTES = 5;
const NEVER_OFFERED = -1;

/** What selection needs to know about earlier quests. Recency is the index of a quest's row. */
interface OfferHistory {
  lastOffers: Map<string, { rowIndex: number; wasSwapped: boolean }>;
  recentTemplateIds: Set<string>;
  prefersShortQuests: boolean;
}

/** Scans from the end, and stops once every template has been found. */
function findLastOffers(quests: DailyQuest[], templates: TemplatesById) {
  const lastOffers: OfferHistory['lastOffers'] = new Map();
  for (let rowIndex = quests.length - 1; rowIndex >= 0; rowIndex--) {
    const { templateId, status } = quests[rowIndex]!;
    if (!lastOffers.has(templateId) && templates.has(templateId)) {
      lastOffers.set(templateId, { rowIndex, wasSwapped: status === 'swapped' });
    }
    if (lastOffers.size === templates.size) {
      break;
    }
  }
  return lastOffers;
}

/** True if fewer than `EASE_IN_SET_COUNT` sets exist beside the one dated `date`. */
function isAmongFirstSets(quests: DailyQuest[], date: LocalDate): boolean {
  const otherSetDates = new Set<LocalDate>();
  for (const quest of quests) {
    if (quest.date !== date) {
      otherSetDates.add(quest.date);
    }
    if (otherSetDates.size === EASE_IN_SET_COUNT) {
      return false;
    }
  }
  return true;
}

export function summarizeOffers(
  quests: DailyQuest[],
  date: LocalDate,
  templates: TemplatesById,
): OfferHistory {
  const absenceStart = shiftDate(date, -EASE_IN_ABSENCE_DAYS);
  const recentQuests = listQuestsBetween(quests, shiftDate(date, -REPEAT_WINDOW_DAYS), date);
  const wasAbsent = !recentQuests.some(quest => quest.date >= absenceStart && quest.date < date);

  return {
    lastOffers: findLastOffers(quests, templates),
    recentTemplateIds: new Set(recentQuests.map(quest => quest.templateId)),
    prefersShortQuests: isAmongFirstSets(quests, date) || wasAbsent,
  };
}

function getLastRowIndex(template: QuestTemplate, history: OfferHistory): number {
  return history.lastOffers.get(template.id)?.rowIndex ?? NEVER_OFFERED;
}

/** Filters `candidates` by `predicate`, unless that would leave none. */
function preferMatching(
  candidates: QuestTemplate[],
  predicate: (template: QuestTemplate) => boolean,
): QuestTemplate[] {
  const matches = candidates.filter(predicate);
  return matches.length > 0 ? matches : candidates;
}

/** A swapped-away template is eligible only once every other candidate was offered after it. */
function preferLeastRecent(candidates: QuestTemplate[], history: OfferHistory): QuestTemplate[] {
  const neverOffered = candidates.filter(template => !history.lastOffers.has(template.id));
  if (neverOffered.length > 0) {
    return neverOffered;
  }
  const oldestFirst = [...candidates]
    .sort((first, second) => getLastRowIndex(first, history) - getLastRowIndex(second, history))
    .filter((template, index) => index === 0 || !history.lastOffers.get(template.id)?.wasSwapped);
  return oldestFirst.slice(0, Math.ceil(oldestFirst.length / 2));
}

function preferNextSubtopic(
  candidates: QuestTemplate[],
  categoryTemplates: QuestTemplate[],
  history: OfferHistory,
): QuestTemplate[] {
  const lastRowIndexes = new Map<string, number>();
  const getRecency = ({ subtopic }: QuestTemplate) => lastRowIndexes.get(subtopic) ?? NEVER_OFFERED;
  for (const template of categoryTemplates) {
    const rowIndex = Math.max(getRecency(template), getLastRowIndex(template, history));
    lastRowIndexes.set(template.subtopic, rowIndex);
  }
  const oldestRowIndex = Math.min(...candidates.map(getRecency));
  return candidates.filter(template => getRecency(template) === oldestRowIndex);
}

interface SelectionOptions {
  category: Category;
  templates: TemplatesById;
  history: OfferHistory;
  random: Random;
  excludedSubtopic?: string;
}

export function chooseTemplate(options: SelectionOptions): QuestTemplate {
  const { category, templates, history, random, excludedSubtopic } = options;
  const categoryTemplates = [...templates.values()].filter(
    template => template.category === category,
  );

  let candidates = categoryTemplates;
  candidates = preferMatching(candidates, ({ id }) => !history.recentTemplateIds.has(id));
  candidates = preferMatching(candidates, ({ subtopic }) => subtopic !== excludedSubtopic);
  if (history.prefersShortQuests) {
    candidates = preferMatching(candidates, ({ minutes }) => minutes <= EASE_IN_MAX_MINUTES);
  }
  candidates = preferLeastRecent(candidates, history);
  candidates = preferNextSubtopic(candidates, categoryTemplates, history);
  return pickRandomItem(candidates, random);
}
