import type { DiaryEntry } from '../../src/types/diary';
import { KANBAN_COLUMNS, QUADRANTS, type TaskItem } from '../../src/types/task';
import { createTimeline, getCyclicItem } from './timeline';

const DIARY_SAMPLES = [
  {
    situation: 'My manager asked for a quick word tomorrow and didn’t say why.',
    thought: 'I’ve done something wrong and I’m going to lose my job.',
    emotion: 'Anxious',
    intensityBefore: 80,
    thinkingTraps: ['catastrophising', 'fortune-telling'],
    evidenceFor: 'I sent the report a day late last week.',
    evidenceAgainst: 'My last review was good. A quick word is usually about the rota.',
    balancedThought: 'I don’t know what it’s about yet, and it is most likely routine.',
    intensityAfter: 40,
  },
  {
    situation: 'A friend read my message on Sunday and hasn’t answered.',
    thought: 'They’re tired of me.',
    emotion: 'Hurt',
    intensityBefore: 65,
    thinkingTraps: ['mind-reading'],
    evidenceFor: 'It has been three days.',
    evidenceAgainst: 'They are moving house this week, and I forget to reply too.',
    balancedThought: 'They’re probably buried in boxes. I can ask how it’s going.',
    intensityAfter: 30,
  },
  {
    situation: 'I skipped my run for the third day.',
    thought: 'I never stick with anything.',
    emotion: 'Discouraged',
    intensityBefore: 55,
    thinkingTraps: [],
    evidenceFor: 'I stopped the evening class in spring.',
    evidenceAgainst: 'I ran for six weeks before this cold.',
    balancedThought: 'I’m ill, and resting is part of carrying on.',
    intensityAfter: 55,
  },
];

const TASK_TITLES = [
  'Book the dentist',
  'Draft the slides for Thursday',
  'Pay the electricity bill',
  'Sort the photos from summer',
  'Reply to the landlord about the boiler',
  'Plan next week’s dinners',
  'Return the library books',
  'Update my CV',
  'Find a plumber',
  'Clear out the hall cupboard',
  'Renew my passport',
  'Fix the bike light',
  'Compare phone contracts',
];

export function createSampleDiaryEntries(entryCount: number, dayCount: number): DiaryEntry[] {
  return createTimeline(entryCount, dayCount).map(({ id, timestamp }, index) => ({
    id,
    createdAt: timestamp,
    ...getCyclicItem(DIARY_SAMPLES, index),
  }));
}

/** Alternates between the two boards. */
export function createSampleTasks(taskCount: number, dayCount: number): TaskItem[] {
  return createTimeline(taskCount, dayCount).map(({ id, timestamp }, index) => {
    const task = { id, title: getCyclicItem(TASK_TITLES, index), createdAt: timestamp };
    const boardIndex = Math.floor(index / 2);
    const quadrant = getCyclicItem(QUADRANTS, boardIndex);
    const column = getCyclicItem(KANBAN_COLUMNS, boardIndex);
    return index % 2 === 0
      ? { ...task, board: 'matrix', quadrant, column: null, done: boardIndex % 5 === 4 }
      : { ...task, board: 'kanban', quadrant: null, column, done: column === 'done' };
  });
}
