import { NOW } from '../../../support/records';
import { openWithRecords } from '../fixtures';
import { serveRecording } from '../recordings';
import {
  closeModal,
  disableAutoDismiss,
  failStorageWrites,
  failTimePicker,
  fillField,
  goBack,
  reloadWithStalledStorage,
  tapId,
  tapRole,
  waitUntilTappable,
} from './actions';
import { createProse, FINISHED_DAY_RECORDS, OVERFULL_RECORDS } from './storedRecords';

/**
 * `actions` lead here from the previous state of the walk, and end with `expectedText` visible.
 * `overlayId` is the testID of a view that covers the screen without being a modal.
 */
function defineState(name, expectedText, actions = [], overlayId = null) {
  return { name, expectedText, actions, overlayId };
}

async function openAtTestTime(page, query) {
  await page.clock.install({ time: NOW });
  await page.goto(`/${query}`);
}

const firstLaunchWalk = {
  name: 'first launch and empty screens',
  open: page => openAtTestTime(page, '?notifications=denied'),
  states: [
    defineState('Onboarding, welcome', 'Welcome to Fourleaf'),
    defineState('Onboarding, techniques', 'Help for hard', [tapId('onboarding-next')]),
    defineState('Onboarding, privacy', 'Grow in private', [tapId('onboarding-next')]),
    defineState('Onboarding, preferences', 'Set your pace', [tapId('onboarding-next')]),
    defineState('Permission banner', 'Notifications are turned off', [tapId('reminder-switch')]),
    defineState('Today, new', 'Level 1', [tapRole('button', 'Dismiss'), tapId('onboarding-next')]),
    defineState('Techniques', 'Time blocking', [tapId('tab-techniques')]),
    defineState('Diary, empty', 'No entries yet', [tapId('open-diary')]),
    defineState('Diary entry, new', 'A fairer view', [tapId('diary-new')]),
    defineState('Matrix, empty', 'Like a bill', [goBack(), goBack(), tapId('open-matrix')]),
    defineState('New task sheet', 'New task', [tapId('task-add')]),
    defineState('Kanban, empty', 'boiler', [closeModal('Close'), goBack(), tapId('open-kanban')]),
    defineState('Knowledge map, new', 'Each dash', [goBack(), tapId('tab-knowledge')]),
    defineState('Topic', 'Opens at', [tapId('topic-emotional-intelligence')]),
    defineState('Progress, empty', 'kept here', [goBack(), tapId('tab-progress')]),
    defineState('Achievements, none earned', '0 of 1', [tapId('open-achievements')]),
    defineState('History, empty', 'Your story', [goBack(), tapId('open-history')]),
  ],
};

const weekWalk = {
  name: 'a week of use',
  open: page => openAtTestTime(page, '?history=week'),
  states: [
    defineState('Today', 'Today’s quests'),
    defineState('Swap sheet', 'Swap a quest', [tapId('swap')]),
    defineState('Settings', 'Daily reminder', [closeModal('Cancel'), tapId('settings')]),
    defineState('Reset dialog', 'It deletes', [tapId('reset')]),
    defineState('Privacy', 'Privacy', [closeModal('Cancel'), tapId('open-privacy')]),
    defineState('Licences', 'open-source fonts', [goBack(), tapId('open-licences')]),
    defineState('Licence sheet', /^Close$/, [tapRole('button', /notifee/)]),
    defineState('Diary', 'Average before', [
      closeModal('Close'),
      goBack(),
      goBack(),
      tapId('tab-techniques'),
      tapId('open-diary'),
    ]),
    defineState('Diary, no match', 'Nothing matches', [fillField('diary-search', 'zzzz')]),
    defineState('Matrix', 'Urgent and important', [goBack(), tapId('open-matrix')]),
    defineState('Kanban', 'These can wait', [goBack(), tapId('open-kanban')]),
    defineState('Progress', 'One quest is enough', [goBack(), tapId('tab-progress')]),
    defineState('Knowledge list', 'All topics', [tapId('tab-knowledge'), tapRole('radio', 'List')]),
    defineState('Knowledge, no match', 'No articles found', [fillField('article-search', 'zzzz')]),
    defineState('Article', 'Try it now', [
      fillField('article-search', 'panic attack'),
      tapId('article-during-a-panic-attack'),
    ]),
  ],
};

const guideWalk = {
  name: 'guides and the timer',
  async open(page) {
    await openWithRecords(page, {}, '?notifications=denied');
    await serveRecording(page, 'beginner_meditation.m4a', 1);
  },
  states: [
    defineState('Panic help', 'Chest pain', [tapId('panic-help'), waitUntilTappable('back')]),
    defineState('Player, caution', 'Take care', [
      goBack(),
      tapId('tab-techniques'),
      tapId('technique-box-breathing'),
    ]),
    defineState('Player, breathing', 'Round 1', [tapId('play-pause')]),
    defineState('Script sheet', /^Script$/, [tapRole('button', 'Read the script')]),
    defineState('Player, lengths', '15 min', [
      closeModal('Close'),
      goBack(),
      tapId('technique-beginner-meditation'),
    ]),
    defineState('Volume sheet', '100%', [tapRole('button', 'Voice volume')]),
    defineState('Player, captions', 'Next:', [
      closeModal('Done'),
      goBack(),
      tapId('technique-time-blocking'),
      tapId('play-pause'),
    ]),
    defineState('Pomodoro', 'Ready', [goBack(), tapId('open-pomodoro')]),
    defineState('Pomodoro, running with its guide', 'can’t alert you', [
      tapId('guide-start'),
      tapId('pomodoro-toggle'),
    ]),
    defineState('End block dialog', 'End this work block?', [tapRole('radio', 'Long break')]),
    defineState('Lengths sheet, invalid', 'Each can be', [
      closeModal('Cancel'),
      tapId('pomodoro-lengths'),
      fillField('pomodoro-length-work', '1'),
      tapId('pomodoro-save'),
    ]),
  ],
};

const overfullWalk = {
  name: 'the longest texts',
  open: page => openWithRecords(page, OVERFULL_RECORDS),
  states: [
    defineState('Today, long titles', '2 of 4'),
    defineState('Settings, reminder on', /^Time$/, [tapId('settings')]),
    defineState('History, long notes', 'Decatastrophising', [
      goBack(),
      tapId('tab-progress'),
      tapId('open-history'),
    ]),
    defineState('Matrix, long titles', 'Clear done', [
      goBack(),
      tapId('tab-techniques'),
      tapId('open-matrix'),
    ]),
    defineState('Edit task sheet', 'Edit task', [tapId('task-card')]),
    defineState('Kanban, long titles', 'These can wait', [
      closeModal('Close'),
      goBack(),
      tapId('open-kanban'),
    ]),
    defineState('Diary, long entries', 'Average before', [goBack(), tapId('open-diary')]),
    defineState('Diary entry, long', 'A fairer view', [tapId('diary-row')]),
    defineState('Delete entry dialog', 'Delete this entry?', [tapId('diary-delete')]),
    defineState('Diary entry, invalid with the traps open', 'Hide the list', [
      closeModal('Cancel'),
      fillField('diary-situation', createProse(2100)),
      tapId('diary-traps'),
    ]),
    defineState('Discard dialog', 'Discard your changes?', [tapId('diary-discard')]),
    defineState('Quest, with a technique', 'Safe-place', [
      closeModal('Cancel'),
      goBack(),
      goBack(),
      tapId('tab-today'),
      tapId('quest-card'),
    ]),
    defineState('Quest, done', 'Your note', [goBack(), tapId('quest-card', 2)]),
    defineState('Quest, with a puzzle', 'Reveal the answer', [goBack(), tapId('quest-card', 1)]),
    defineState('Reward toast', 'You reached', [disableAutoDismiss(), tapId('mark-done')], 'toast'),
    defineState(
      'Level celebration',
      'You reached',
      [tapRole('button', 'Dismiss message')],
      'level-celebration',
    ),
  ],
};

const tenYearWalk = {
  name: 'ten years of use',
  open: page => openAtTestTime(page, '?history=ten-years'),
  states: [
    defineState('Today, ten years', 'Evergreen'),
    defineState('Knowledge map, ten years', 'opened them all', [tapId('tab-knowledge')]),
    defineState('Progress, ten years', 'Fully grown', [
      tapId('tab-progress'),
      tapRole('radio', '30 days'),
    ]),
    defineState('Achievements, ten years', 'Best streak', [tapId('open-achievements')]),
    defineState('History, ten years', 'Yesterday', [goBack(), tapId('open-history')]),
    defineState('Diary, ten years', '3,000', [
      goBack(),
      tapId('tab-techniques'),
      tapId('open-diary'),
    ]),
    defineState('Matrix, ten years', 'Urgent and important', [goBack(), tapId('open-matrix')]),
  ],
};

const failureWalk = {
  name: 'a finished day, then failures',
  expectsConsoleErrors: true,
  open: page => openWithRecords(page, FINISHED_DAY_RECORDS),
  states: [
    defineState('Today, all done', 'All done for today'),
    defineState('Storage banner', 'aren’t saved yet', [
      failStorageWrites(),
      tapId('settings'),
      tapId('vibration-switch'),
    ]),
    defineState('Error screen', 'Something went wrong', [
      failTimePicker(),
      tapId('reminder-switch'),
    ]),
    defineState('Loading screen', 'Panic help', [reloadWithStalledStorage()]),
  ],
};

/** Every screen and state of the app. Each walk visits several of them in one page. */
export const WALKS = [firstLaunchWalk, weekWalk, guideWalk, overfullWalk, tenYearWalk, failureWalk];
