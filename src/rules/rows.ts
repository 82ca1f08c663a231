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

/** Replaces each row whose id is in `changedRows` at its index, and appends the other changes. */
export function upsertRows<Row>(rows: Row[], changedRows: Row[], getRowId: GetRowId<Row>): Row[] {
  if (changedRows.length === 0) {
    return rows;
  }
  const remainingById = new Map(changedRows.map(row => [getRowId(row), row]));
  const updatedRows = rows.map(row => {
    const changedRow = remainingById.get(getRowId(row));
    if (!changedRow) {
      return row;
    }
    remainingById.delete(getRowId(row));
    return changedRow;
  });
  return updatedRows.concat([...remainingById.values()]);
}
