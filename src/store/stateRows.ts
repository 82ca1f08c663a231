import { freeze, original, type Draft } from '@reduxjs/toolkit';
import { upsertRows, type GetRowId } from '../rules/rows';

// For case reducers whose state is an array of rows. Reading the original array and returning a
// frozen one keeps Immer from creating or visiting a proxy for each row.

function getOriginalRows<Row>(state: Row[]): Row[] {
  return original<Row[]>(state as Draft<Row[]>);
}

/** For rows with new ids. Unlike `upsertStateRows`, it does not search `state`. */
export function appendStateRows<Row>(state: Row[], newRows: Row[]): Row[] {
  const rows = getOriginalRows(state);
  return newRows.length === 0 ? rows : freeze([...rows, ...newRows]);
}

export function upsertStateRows<Row>(state: Row[], changedRows: Row[], getRowId: GetRowId<Row>) {
  return freeze(upsertRows(getOriginalRows(state), changedRows, getRowId));
}

/** Returns the same array if no row has one of `ids`, so that nothing is saved. */
export function removeStateRows<Row extends { id: string }>(state: Row[], ids: string[]): Row[] {
  const rows = getOriginalRows(state);
  const removedIds = new Set(ids);
  const keptRows = rows.filter(row => !removedIds.has(row.id));
  return keptRows.length === rows.length ? rows : freeze(keptRows);
}
