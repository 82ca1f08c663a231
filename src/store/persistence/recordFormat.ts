import { freeze } from '@reduxjs/toolkit';
import * as z from 'zod/mini';
import { countCommonRows, upsertRows, type GetRowId } from '../../rules/rows';

/** A compiled schema validates faster, but compiling costs more than checking a few rows. */
const MIN_ROW_COUNT_TO_COMPILE = 100;

/** How the value under one storage key is validated, journalled and merged. */
export interface RecordFormat<Value> {
  /** Returns null if `data` as a whole is invalid. */
  parse(data: unknown): { value: Value; invalidRows: unknown[] } | null;
  /** Returns the JSON-serialisable difference that turns `base` into `current`. */
  createPatch(base: Value, current: Value): unknown;
  /** Idempotent. Throws if `patch` is invalid. */
  applyPatch(value: Value, patch: unknown): Value;
  /** Three-way merge: applies to `stored` what changed from `base` to `current`. */
  merge(stored: Value, base: Value, current: Value): Value;
}

export function createDocumentFormat<Value>(schema: z.ZodMiniType<Value>): RecordFormat<Value> {
  return {
    parse(data) {
      const result = schema.safeParse(data);
      return result.success ? { value: result.data, invalidRows: [] } : null;
    },
    createPatch: (_base, current) => current,
    applyPatch: (_value, patch) => schema.parse(patch),
    merge: (_stored, _base, current) => current,
  };
}

interface RowPatch<Row> {
  changedRows: Row[];
  removedIds: string[];
}

/** `resolveConflicts` adjusts the result of a merge, in which in-memory rows replace stored ones. */
export function createCollectionFormat<Row>(
  rowSchema: z.ZodMiniType<Row>,
  getRowId: GetRowId<NoInfer<Row>>,
  resolveConflicts: (mergedRows: Row[], storedRows: Row[]) => Row[] = mergedRows => mergedRows,
): RecordFormat<Row[]> {
  const patchSchema = z.object({
    changedRows: z.array(rowSchema),
    removedIds: z.array(z.string()),
  });

  function parseRows(data: unknown) {
    if (!Array.isArray(data)) {
      return null;
    }
    const schema = data.length < MIN_ROW_COUNT_TO_COMPILE ? rowSchema : z.compile(rowSchema);
    const validRows: Row[] = [];
    const invalidRows: unknown[] = [];
    for (const row of data) {
      const result = schema.safeParse(row);
      if (result.success) {
        validRows.push(result.data);
      } else {
        invalidRows.push(row);
      }
    }
    // Immer does not traverse a frozen array.
    return { value: freeze(validRows), invalidRows };
  }

  function createPatch(base: Row[], current: Row[]): RowPatch<Row> {
    // Rows are immutable, so an identical row is unchanged.
    const commonRowCount = countCommonRows(base, current);
    const baseRows = new Set(base.slice(commonRowCount));
    const currentRows = current.slice(commonRowCount);
    const currentIds = new Set(currentRows.map(getRowId));
    return {
      changedRows: currentRows.filter(row => !baseRows.has(row)),
      removedIds: [...baseRows].map(getRowId).filter(id => !currentIds.has(id)),
    };
  }

  function applyRowPatch(rows: Row[], { changedRows, removedIds }: RowPatch<Row>): Row[] {
    const keptRows = rows.filter(row => !removedIds.includes(getRowId(row)));
    return upsertRows(keptRows, changedRows, getRowId);
  }

  return {
    parse: parseRows,
    createPatch,
    applyPatch: (rows, patch) => applyRowPatch(rows, patchSchema.parse(patch)),
    merge: (stored, base, current) =>
      resolveConflicts(applyRowPatch(stored, createPatch(base, current)), stored),
  };
}
