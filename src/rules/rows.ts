export type GetRowId<Row> = (row: Row) => string;

export function getId(row: { id: string }): string {
  return row.id;
}

export function getArticleId(row: { articleId: string }): string {
  return row.articleId;
}

export function getAchievementId(row: { achievementId: string }): string {
  return row.achievementId;
}

/** Compares code units, which puts later dates and timestamps first. */
export function compareDescending(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}

/** Returns the length of the longest prefix whose rows are identical in both arrays. */
export function countCommonRows<Row>(first: Row[], second: Row[]): number {
  if (first === second) {
    return first.length;
  }
  const maxCount = Math.min(first.length, second.length);
  let count = 0;
  while (count < maxCount && first[count] === second[count]) {
    count += 1;
  }
  return count;
}

/**
 * Replaces each row whose id is in `changedRows` at its index, and appends the other changes. It
 * searches from the end, where the rows that change usually are.
 */
export function upsertRows<Row>(rows: Row[], changedRows: Row[], getRowId: GetRowId<Row>): Row[] {
  if (changedRows.length === 0) {
    return rows;
  }
  const remainingById = new Map(changedRows.map(row => [getRowId(row), row]));
  const updatedRows = [...rows];
  for (let index = rows.length - 1; index >= 0 && remainingById.size > 0; index--) {
    const rowId = getRowId(rows[index]!);
    const changedRow = remainingById.get(rowId);
    if (changedRow) {
      updatedRows[index] = changedRow;
      remainingById.delete(rowId);
    }
  }
  remainingById.forEach(row => updatedRows.push(row));
  return updatedRows;
}
