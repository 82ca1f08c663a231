import {
  createDiaryRecord,
  createProfileRecord,
  createQuestRecord,
  createSessionRecord,
  createTaskRecord,
  TODAY,
} from '../../../support/records';

const SENTENCE = 'I kept going over what she said 😟👩‍👩‍👧 and couldn’t settle. ';

export function createProse(length) {
  return `${SENTENCE}${'It felt overwhelming at first. '.repeat(length)}`.slice(0, length);
}

function createUnbrokenText(length) {
  return 'W'.repeat(length);
}

function createLongEntry(id, text) {
  return createDiaryRecord({
    id,
    situation: text,
    thought: text,
    emotion: text,
    evidenceFor: text,
    evidenceAgainst: text,
    balancedThought: text,
    intensityBefore: 100,
    intensityAfter: 100,
    thinkingTraps: ['catastrophising', 'overgeneralising', 'taking-it-personally', 'labelling'],
  });
}

const TASK_LANES = [
  ...[1, 2, 3, 4].map(quadrant => ({ board: 'matrix', quadrant, column: null })),
  ...['todo', 'doing', 'done'].map(column => ({ column })),
];

/** The longest titles in the catalogue, and user text at each field's limit. */
export const OVERFULL_RECORDS = {
  profile: createProfileRecord({
    totalXp: 95,
    lastActiveDate: TODAY,
    reminderEnabled: true,
    reminderTime: '20:30',
  }),
  dailyQuests: [
    { templateId: 'picture-a-place-to-be-off-duty' },
    { templateId: 'spell-three-words-backwards' },
    { templateId: 'greet-an-unrepeatable-moment', status: 'done', note: createProse(500) },
    { templateId: 'loosen-below-your-collarbones', status: 'done', note: createUnbrokenText(500) },
  ].map((quest, slot) => createQuestRecord({ ...quest, slot })),
  techniqueSessions: [createSessionRecord({ techniqueId: 'decatastrophising' })],
  diaryEntries: [
    createLongEntry('entry-1', createProse(2000)),
    createLongEntry('entry-2', createUnbrokenText(2000)),
  ],
  taskItems: TASK_LANES.flatMap((lane, laneIndex) =>
    [createProse(120), createUnbrokenText(120)].map((title, index) =>
      createTaskRecord({
        ...lane,
        id: `task-${laneIndex}-${index}`,
        title,
        done: lane.column === 'done' || lane.quadrant === 4,
      }),
    ),
  ),
};

export const FINISHED_DAY_RECORDS = {
  dailyQuests: [0, 1, 2, 3].map(slot =>
    createQuestRecord({ slot, minutes: slot + 2, status: 'done' }),
  ),
};
