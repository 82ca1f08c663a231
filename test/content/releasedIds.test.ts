import { ACHIEVEMENTS } from '../../src/content/achievements';
import { ARTICLES } from '../../src/content/articles';
import { QUEST_TEMPLATES } from '../../src/content/quests';
import { TECHNIQUES } from '../../src/content/techniques';
import releasedIds from '../fixtures/releasedIds.json';

// Stored rows refer to these ids, so renaming or removing one hides part of a user's history.
test.each([
  ['quests', QUEST_TEMPLATES],
  ['techniques', TECHNIQUES],
  ['articles', ARTICLES],
  ['achievements', ACHIEVEMENTS],
])('the catalogue of %s still holds every released id', (name, catalogue) => {
  const currentIds = new Set(catalogue.map(item => item.id));
  expect(releasedIds[name].filter(id => !currentIds.has(id))).toEqual([]);
});
