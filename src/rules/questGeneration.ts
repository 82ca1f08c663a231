import { CATEGORIES, type Category } from '../types/category';
import type { QuestTemplate } from '../types/content';
import type { LocalDate } from '../types/fields';
import type { Profile } from '../types/profile';
import type { DailyQuest } from '../types/progress';
import type { TemplatesById } from './questSets';
import { createSeededRandom } from './random';
import { chooseTemplate, summarizeOffers } from './templateSelection';

export interface GenerationContext {
  profile: Profile;
  quests: DailyQuest[];
  templates: TemplatesById;
  createId: () => string;
}

/** Returns the categories of each set, oldest set first. */
function listSetCategories({ quests, templates }: GenerationContext) {
  const categoriesByDate = new Map<LocalDate, (Category | undefined)[]>();
  for (const { date, templateId } of quests) {
    const categories = categoriesByDate.get(date) ?? [];
    categories.push(templates.get(templateId)?.category);
    categoriesByDate.set(date, categories);
  }
  return [...categoriesByDate.values()];
}

/** Returns the candidate whose last omission from a set is the oldest. */
function chooseOmittedCategory(candidates: Category[], context: GenerationContext): Category {
  const sets = listSetCategories(context);
  const getLastOmissionIndex = (category: Category) =>
    sets.map(categories => categories.includes(category)).lastIndexOf(false);
  return candidates.reduce((oldest, category) =>
    getLastOmissionIndex(category) <= getLastOmissionIndex(oldest) ? category : oldest,
  );
}

function chooseCategories(context: GenerationContext): Category[] {
  const { focus, dailyQuestCount } = context.profile;
  const otherCategories = CATEGORIES.filter(category => category !== focus);
  const categories = focus === 'balanced' ? otherCategories : [focus, ...otherCategories];
  if (dailyQuestCount === categories.length) {
    return categories;
  }
  const omittedCategory = chooseOmittedCategory(otherCategories, context);
  return categories.filter(category => category !== omittedCategory);
}

function createQuest(
  id: string,
  date: LocalDate,
  slot: number,
  template: QuestTemplate,
): DailyQuest {
  return {
    id,
    date,
    templateId: template.id,
    slot,
    status: 'pending',
    completedAt: null,
    note: null,
    xpAwarded: 0,
  };
}

export function generateQuestSet(date: LocalDate, context: GenerationContext): DailyQuest[] {
  const { profile, quests, templates, createId } = context;
  const history = summarizeOffers(quests, date, templates);
  const random = createSeededRandom(`${date}:${profile.id}`);
  return chooseCategories(context).map((category, slot) =>
    createQuest(createId(), date, slot, chooseTemplate({ category, templates, history, random })),
  );
}

export function isSwapAvailable(profile: Profile, quests: DailyQuest[], date: LocalDate): boolean {
  return (
    profile.swapUsedOn !== date &&
    !quests.some(quest => quest.date === date && quest.status === 'swapped')
  );
}

export interface SwapResult {
  profile: Profile;
  swappedQuest: DailyQuest;
  replacementQuest: DailyQuest;
}

/** Returns null unless `quest` is pending in the set on screen and that set's swap is unused. */
export function applySwap(quest: DailyQuest, context: GenerationContext): SwapResult | null {
  const { profile, quests, templates, createId } = context;
  const template = templates.get(quest.templateId);
  const isSwappable = quest.status === 'pending' && quest.date === profile.questSetDate;
  if (!template || !isSwappable || !isSwapAvailable(profile, quests, quest.date)) {
    return null;
  }
  const replacement = chooseTemplate({
    category: template.category,
    excludedSubtopic: template.subtopic,
    templates,
    history: summarizeOffers(quests, quest.date, templates),
    random: createSeededRandom(`${quest.date}:${profile.id}:swap`),
  });
  return {
    profile: { ...profile, swapUsedOn: quest.date },
    swappedQuest: { ...quest, status: 'swapped', note: null },
    // No screen shows a swapped row, so a typed note moves to the replacement.
    replacementQuest: {
      ...createQuest(createId(), quest.date, quest.slot, replacement),
      note: quest.note,
    },
  };
}
