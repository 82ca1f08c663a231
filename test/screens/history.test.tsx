import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressTestId, renderApp } from '../support/app';
import { createDoneQuestRecords, createQuestRecord, createSessionRecord } from '../support/records';

async function openHistory(records = {}) {
  await renderApp({ records });
  await pressTestId('tab-progress');
  await pressButton('See all history');
}

test('an empty history leads to today’s quests', async () => {
  await openHistory();
  await pressButton('See today’s quests');

  expect(screen.getAllByTestId('quest-card')).toHaveLength(4);
});

test('quests and sessions are grouped by day, newest first', async () => {
  await openHistory({
    dailyQuests: createDoneQuestRecords(2),
    techniqueSessions: [createSessionRecord()],
  });

  const [latestDay, earlierDay] = screen.getAllByTestId('history-day');
  expect(latestDay).toHaveTextContent(/^Yesterday25 XP.*11:00 · 5 min session.*09:00 · Physical/);
  expect(earlierDay).toHaveTextContent(/^Monday, 12 October20 XP/);
});

test('a note is shown as plain text', async () => {
  await openHistory({ dailyQuests: [createQuestRecord({ status: 'done', note: '# hi <b> 🌱' })] });

  expect(screen.getByText('# hi <b> 🌱')).toBeOnTheScreen();
});

test('a quest whose template was removed keeps its XP and note', async () => {
  await openHistory({
    dailyQuests: [createQuestRecord({ status: 'done', templateId: 'removed', note: 'Felt good' })],
  });

  expect(screen.getByTestId('history-entry')).toHaveTextContent(
    /An earlier quest.*\+20 XPFelt good/,
  );
});

test('ten years of history mount only the first few days', async () => {
  await openHistory({ dailyQuests: createDoneQuestRecords(3650) });

  expect(screen.getAllByTestId('history-day').length).toBeLessThan(7);
});

test('reaching the end of the list loads older days', async () => {
  await openHistory({ dailyQuests: createDoneQuestRecords(45) });
  expect(screen.getByTestId('history-list').props.data).toHaveLength(30);
  await act(async () => fireEvent(screen.getByTestId('history-list'), 'endReached'));

  expect(screen.getByTestId('history-list').props.data).toHaveLength(45);
});
