import { freeze, original, type Draft } from '@reduxjs/toolkit';
import { upsertRows, type GetRowId } from '../rules/rows';

/**
 * `upsertRows` for a case reducer whose state is an array of rows. Reading the original array and
 * returning a frozen one keeps Immer from creating or visiting a draft for each row.
 */
export function upsertDraftRows<Row>(draft: Row[], changedRows: Row[], getRowId: GetRowId<Row>) {
  return freeze(upsertRows(original<Row[]>(draft as Draft<Row[]>), changedRows, getRowId));
}
