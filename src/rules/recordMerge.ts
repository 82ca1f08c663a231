import type { ArticleState, DailyQuest } from '../types/progress';

// Merge rules for rows that changed in memory while their stored value could not be read.

function getSlotKey(quest: DailyQuest): string {
  return `${quest.date}:${quest.slot}`;
}

function isUnmodified(quest: DailyQuest): boolean {
  return quest.status === 'pending' && quest.note === null;
}

/**
 * A set generated while the stored quests were unreadable can duplicate a stored set. Rows that
 * are done, swapped or have a note are all kept. A slot with no done or annotated row keeps one
 * unmodified row: the replacement of its last swap, or else the first.
 */
export function removeDuplicateSlots(quests: DailyQuest[]): DailyQuest[] {
  const unmodifiedBySlot = new Map<string, DailyQuest>();
  const slotsAwaitingReplacement = new Set<string>();
  for (const quest of quests) {
    const slotKey = getSlotKey(quest);
    if (quest.status === 'swapped') {
      slotsAwaitingReplacement.add(slotKey);
    } else if (isUnmodified(quest)) {
      if (slotsAwaitingReplacement.has(slotKey) || !unmodifiedBySlot.has(slotKey)) {
        unmodifiedBySlot.set(slotKey, quest);
      }
      slotsAwaitingReplacement.delete(slotKey);
    }
  }
  for (const quest of quests) {
    if (quest.status !== 'swapped' && !isUnmodified(quest)) {
      unmodifiedBySlot.delete(getSlotKey(quest));
    }
  }
  const keptRows = new Set(unmodifiedBySlot.values());
  return quests.filter(quest => !isUnmodified(quest) || keptRows.has(quest));
}

/** An article that was unlocked or read again in memory keeps its stored times. */
export function restoreArticleTimes(rows: ArticleState[], storedRows: ArticleState[]) {
  const storedById = new Map(storedRows.map(row => [row.articleId, row]));
  return rows.map(({ articleId, unlockedAt, readAt }) => ({
    articleId,
    unlockedAt: storedById.get(articleId)?.unlockedAt ?? unlockedAt,
    readAt: storedById.get(articleId)?.readAt ?? readAt,
  }));
}
