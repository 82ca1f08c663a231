import * as z from 'zod/mini';

/** A local calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();
export const timestampSchema = z.union([
  z.iso.datetime({ offset: true, local: true }),
  localDateSchema,
]);
export const countSchema = z.int().check(z.minimum(0));

export function createRangeSchema(minimum: number, maximum: number) {
  return z.int().check(z.minimum(minimum), z.maximum(maximum));
}
