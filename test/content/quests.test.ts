import { QUEST_TEMPLATES } from '../../src/content/quests';
import { getTechnique } from '../../src/content/techniques';

const SUBTOPICS = {
  physical: ['exercise', 'stretching', 'breathing', 'self-massage'],
  mental: ['brain-training', 'productivity', 'learning', 'planning'],
  emotional: ['emotions', 'self-compassion', 'gratitude', 'social'],
  spiritual: ['meditation', 'mindfulness', 'reflection', 'contemplation'],
};

function findQuestIds(predicate) {
  return QUEST_TEMPLATES.filter(predicate).map(quest => quest.id);
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getFullText({ title, steps, why, gentler }) {
  return [title, ...steps, why, gentler ?? ''].join('\n');
}

test('there are 288 quests', () => {
  expect(QUEST_TEMPLATES).toHaveLength(288);
});

describe.each(Object.entries(SUBTOPICS))('the %s quests', (category, subtopics) => {
  const quests = QUEST_TEMPLATES.filter(quest => quest.category === category);

  test.each(subtopics)('include 18 on %s', subtopic => {
    expect(quests.filter(quest => quest.subtopic === subtopic)).toHaveLength(18);
  });

  test('take every length from 1 to 10 minutes, and no other', () => {
    const lengths = new Set(quests.map(quest => quest.minutes));
    expect(lengths).toEqual(new Set([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]));
  });

  test('mostly take five minutes or less', () => {
    expect(quests.filter(quest => quest.minutes <= 5).length).toBeGreaterThan(quests.length / 2);
  });
});

test.each(['id', 'title', 'steps', 'why', 'gentler'])(
  'no quest repeats the %s of another',
  field => {
    expect(findDuplicates(QUEST_TEMPLATES.flatMap(quest => quest[field] ?? []))).toEqual([]);
  },
);

test('XP is 10 plus 2 a minute', () => {
  expect(findQuestIds(({ xp, minutes }) => xp !== 10 + 2 * minutes)).toEqual([]);
});

test('each quest has three to five steps', () => {
  expect(findQuestIds(({ steps }) => steps.length < 3 || steps.length > 5)).toEqual([]);
});

test('each quest says in one line why it helps', () => {
  expect(findQuestIds(({ why }) => !/^.{20,160}$/.test(why))).toEqual([]);
});

test('each physical quest has a gentler way', () => {
  expect(findQuestIds(({ category, gentler }) => category === 'physical' && !gentler)).toEqual([]);
});

test('a linked technique exists and is no longer than its quest', () => {
  const isTechniqueLonger = ({ techniqueId, minutes }) =>
    techniqueId !== null && getTechnique(techniqueId).minutes > minutes;
  expect(findQuestIds(isTechniqueLonger)).toEqual([]);
});

test('self-massage names the neck and eyes only to keep off them', () => {
  const sentences = QUEST_TEMPLATES.filter(quest => quest.subtopic === 'self-massage')
    .flatMap(quest => getFullText(quest).split(/[.\n]/))
    .filter(sentence => /\b(neck|throat|eyes?|eyelids?)\b/i.test(sentence));
  expect(
    sentences.filter(text => !/\b(above|away from|clear of|off|short of)\b/.test(text)),
  ).toEqual([]);
});

test('no quest repeats a known myth', () => {
  const mythPattern = /toxin|detox|\bIQ\b|hemisphere|(left|right)-brain|21 days|learning style/i;
  expect(findQuestIds(quest => mythPattern.test(getFullText(quest)))).toEqual([]);
});

test('apostrophes and quotation marks are typographic', () => {
  expect(findQuestIds(quest => /['"]/.test(getFullText(quest)))).toEqual([]);
});

test('common words have their British spelling', () => {
  const americanPattern = /\b(color|favorite|center|neighbor|behavior|gray|(organ|real|recogn)iz)/i;
  expect(findQuestIds(quest => americanPattern.test(getFullText(quest)))).toEqual([]);
});
