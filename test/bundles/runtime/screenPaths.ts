import { shiftDate, toLocalDate } from '../../../src/rules/dates';
import { formatDayLabel } from '../../../src/rules/dayLabels';

const today = toLocalDate(new Date());
/** Progress shows the latest day too, so History is recognised by the day before it. */
const earlierDayLabel = formatDayLabel(shiftDate(today, -2), today);

/** For each screen and sheet: the testIDs to press from Today, and a text that only it shows. */
export const SCREEN_PATHS = [
  { name: 'the swap sheet', testIds: ['swap'], text: 'Swap a quest' },
  { name: 'a quest', testIds: ['quest-card'], text: 'Mark done' },
  { name: 'Panic help', testIds: ['panic-help'], text: 'Inhale' },
  { name: 'Techniques', testIds: ['tab-techniques'], text: 'Time blocking' },
  {
    name: 'the Player',
    testIds: ['tab-techniques', 'technique-box-breathing', 'play-pause'],
    text: 'Round 1',
  },
  { name: 'the diary', testIds: ['tab-techniques', 'open-diary'], text: 'Average before' },
  {
    name: 'the diary form',
    testIds: ['tab-techniques', 'open-diary', 'diary-new'],
    text: 'A fairer view',
  },
  { name: 'the Pomodoro', testIds: ['tab-techniques', 'open-pomodoro'], text: '25:00' },
  { name: 'the matrix', testIds: ['tab-techniques', 'open-matrix'], text: 'Book the dentist' },
  {
    name: 'a Kanban card',
    testIds: ['tab-techniques', 'open-kanban', 'task-card'],
    text: 'Edit card',
  },
  { name: 'Knowledge', testIds: ['tab-knowledge'], text: 'Each dash' },
  { name: 'a topic', testIds: ['tab-knowledge', 'topic-sleep'], text: 'Opens at' },
  {
    name: 'an article',
    testIds: ['tab-knowledge', 'topic-sleep', 'article-cant-sleep'],
    text: 'Mark read',
  },
  { name: 'Progress', testIds: ['tab-progress'], text: 'Your tree' },
  { name: 'Achievements', testIds: ['tab-progress', 'open-achievements'], text: 'Reading' },
  { name: 'History', testIds: ['tab-progress', 'open-history'], text: earlierDayLabel },
  { name: 'Settings', testIds: ['settings'], text: 'Daily reminder' },
  { name: 'the reset dialog', testIds: ['settings', 'reset'], text: 'It deletes' },
  { name: 'Privacy', testIds: ['settings', 'open-privacy'], text: 'Left out of backups' },
  { name: 'Licences', testIds: ['settings', 'open-licences'], text: 'open-source fonts' },
];
