import { QUEST_TEMPLATES } from '../../src/content/quests';
import { settingsChanged } from '../../src/store/events';
import { selectIsSwapAvailable, selectPendingQuests } from '../../src/store/quests/selectors';
import { saveQuestNote, swapQuest, undoQuest } from '../../src/store/quests/thunks';
import {
  completeNextQuest,
  getVisibleQuests,
  getVisibleTemplates,
  launchWithProfile,
  openOnDay,
} from '../support/quests';
import { launchStore, restartStore } from '../support/store';

const CATEGORIES = ['physical', 'mental', 'emotional', 'spiritual'];

function listOffsets(count, step = 1) {
  return Array.from({ length: count }, (_, index) => index * step);
}

/** Opens the app on each of `dayOffsets` and returns each day's templates. */
function collectSets(app, dayOffsets) {
  return dayOffsets.map(dayOffset => {
    openOnDay(app, dayOffset);
    return getVisibleTemplates(app);
  });
}

function getCategories(templates) {
  return templates.map(template => template.category);
}

function getMaxMinutes(templates) {
  return Math.max(...templates.map(template => template.minutes));
}

function swapSlot(app, slot) {
  app.store.dispatch(swapQuest(getVisibleQuests(app)[slot].id));
  return getVisibleTemplates(app)[slot];
}

describe('the categories of a set', () => {
  test('four slots hold one quest of each category', async () => {
    expect(getCategories(getVisibleTemplates(await launchStore()))).toEqual(CATEGORIES);
  });

  test.each(CATEGORIES.flatMap(focus => [3, 4].map(count => [focus, count])))(
    'a %s focus comes first and is never doubled in %i slots',
    async (focus, dailyQuestCount) => {
      const app = await launchWithProfile({ focus, dailyQuestCount });
      for (const categories of collectSets(app, listOffsets(9)).map(getCategories)) {
        expect(categories[0]).toBe(focus);
        expect(categories).toHaveLength(dailyQuestCount);
        expect(new Set(categories).size).toBe(dailyQuestCount);
      }
    },
  );

  test.each([
    ['balanced', 1, [9, 9, 9, 9]],
    ['balanced', 4, [9, 9, 9, 9]],
    ['mental', 3, [8, 12, 8, 8]],
  ])('three %s slots rotate evenly when opened every %i days', async (focus, step, expected) => {
    const app = await launchWithProfile({ focus, dailyQuestCount: 3 });
    const offered = collectSets(app, listOffsets(12, step)).flatMap(getCategories);
    const counts = CATEGORIES.map(category => offered.filter(item => item === category).length);
    expect(counts).toEqual(expected);
  });

  test('a new count and focus apply from the next day', async () => {
    const app = await launchStore();
    app.store.dispatch(settingsChanged({ dailyQuestCount: 3, focus: 'spiritual' }));
    const [today, tomorrow] = collectSets(app, [0, 1]).map(getCategories);
    expect(today).toEqual(CATEGORIES);
    expect(tomorrow).toEqual(['spiritual', expect.any(String), expect.any(String)]);
  });
});

describe('the templates of a set', () => {
  test('nothing repeats in 60 days with a weekly swap', async () => {
    const app = await launchStore();
    for (const dayOffset of listOffsets(60)) {
      openOnDay(app, dayOffset);
      if (dayOffset % 7 === 0) {
        swapSlot(app, 0);
      }
    }
    const templateIds = app.store.getState().dailyQuests.map(quest => quest.templateId);
    expect(new Set(templateIds).size).toBe(60 * 4 + 9);
  });

  test('once all were offered, only the less recent half of a category is eligible', async () => {
    const ids = collectSets(await launchStore(), listOffsets(200)).map(([first]) => first.id);
    const earlyRepeats = ids.filter((id, day) => ids.slice(day + 1, day + 37).includes(id));
    expect(earlyRepeats).toEqual([]);
  });

  test('the subtopics of a category take turns', async () => {
    const sets = collectSets(await launchStore(), listOffsets(8));
    const subtopics = sets.map(([first]) => first.subtopic);
    expect(new Set(subtopics).size).toBe(4);
    expect(subtopics.slice(4)).toEqual(subtopics.slice(0, 4));
  });

  test('two profiles get mostly different weeks', async () => {
    const firstApp = await launchWithProfile({ id: 'profile-1' });
    const secondApp = await launchWithProfile({ id: 'profile-2' });
    const firstWeek = collectSets(firstApp, listOffsets(7)).flat();
    const secondWeek = collectSets(secondApp, listOffsets(7)).flat();
    const matches = firstWeek.filter((template, index) => template === secondWeek[index]);
    expect(matches.length).toBeLessThan(7);
  });

  test('the same profile and date give the same set', async () => {
    const expected = getVisibleTemplates(await launchStore());
    expect(getVisibleTemplates(await launchStore())).toEqual(expected);
  });
});

describe('easing in', () => {
  test('the first three days hold quests of five minutes or less', async () => {
    const sets = collectSets(await launchStore(), listOffsets(3));
    expect(getMaxMinutes(sets.flat())).toBeLessThanOrEqual(5);
  });

  test('longer quests are eligible from the fourth day', async () => {
    const apps = await Promise.all(['a', 'b', 'c', 'd'].map(id => launchWithProfile({ id })));
    const fourthSets = apps.flatMap(app => collectSets(app, listOffsets(4))[3]);
    expect(getMaxMinutes(fourthSets)).toBeGreaterThan(5);
  });

  test('the day after three days away holds quests of five minutes or less', async () => {
    const sets = collectSets(await launchStore(), listOffsets(12, 4));
    expect(getMaxMinutes(sets.flat())).toBeLessThanOrEqual(5);
  });

  test('two days away do not shorten the quests', async () => {
    const sets = collectSets(await launchStore(), listOffsets(12, 3));
    expect(getMaxMinutes(sets.flat())).toBeGreaterThan(5);
  });
});

describe('a swap', () => {
  let app;
  beforeEach(async () => {
    app = await launchStore();
  });

  test.each([0, 1, 2, 3])('of slot %i keeps the category and changes the subtopic', slot => {
    const original = getVisibleTemplates(app)[slot];
    const replacement = swapSlot(app, slot);
    expect(replacement.category).toBe(original.category);
    expect(replacement.subtopic).not.toBe(original.subtopic);
  });

  test('moves a typed note to the replacement', () => {
    app.store.dispatch(saveQuestNote(getVisibleQuests(app)[0].id, 'My knee hurts today'));
    swapSlot(app, 0);
    expect(getVisibleQuests(app)[0].note).toBe('My knee hurts today');
  });

  test('leaves five rows and four cards', () => {
    swapSlot(app, 0);
    expect(app.store.getState().dailyQuests).toHaveLength(5);
    expect(getVisibleQuests(app)).toHaveLength(4);
  });

  test('is refused a second time on the same date, also after a restart', async () => {
    swapSlot(app, 0);
    app = await restartStore(app);
    const original = getVisibleTemplates(app)[1];
    expect(swapSlot(app, 1)).toBe(original);
  });

  test('is available again the next day', () => {
    swapSlot(app, 0);
    openOnDay(app, 1);
    expect(selectIsSwapAvailable(app.store.getState())).toBe(true);
  });

  test('is refused for a done quest and stays available', () => {
    app.store.dispatch(swapQuest(completeNextQuest(app)));
    expect(getVisibleQuests(app)[0].status).toBe('done');
    expect(selectIsSwapAvailable(app.store.getState())).toBe(true);
  });

  test('is not returned by undoing the replacement', () => {
    swapSlot(app, 0);
    app.store.dispatch(undoQuest(completeNextQuest(app)));
    expect(selectIsSwapAvailable(app.store.getState())).toBe(false);
  });

  test('does not count against finishing the set', () => {
    swapSlot(app, 0);
    getVisibleQuests(app).forEach(() => completeNextQuest(app));
    expect(selectPendingQuests(app.store.getState())).toEqual([]);
  });

  test('brings the swapped template back only after the rest of its category', () => {
    const [swappedTemplate] = getVisibleTemplates(app);
    swapSlot(app, 0);
    const offered = collectSets(app, listOffsets(300)).map(([first]) => first);
    const categorySize = QUEST_TEMPLATES.filter(({ category }) => category === 'physical').length;
    expect(offered.indexOf(swappedTemplate)).toBeGreaterThanOrEqual(categorySize - 1);
  });
});
