import { idSchema, type Page } from '@dinfa/core';
import { z } from 'zod';

/** The sort key of the last row of a page. Lists are ordered by it, newest first. */
export interface Cursor {
  createdAt: Date;
  id: string;
}

const cursorSchema = z
  .string()
  .regex(/^\d{1,13}_/, 'must be the nextCursor of an earlier page')
  .transform((cursor) => {
    const [timeMs, id = ''] = cursor.split('_');
    return { createdAt: new Date(Number(timeMs)), id };
  })
  .pipe(z.object({ createdAt: z.date(), id: idSchema }));

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Builds a page from `rows`, which were selected with a limit of `pageSize + 1`. */
export function createPage<Row extends Cursor, Item>(
  rows: Row[],
  pageSize: number,
  toItem: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map((row) => toItem(row)),
    nextCursor: lastRow ? `${lastRow.createdAt.getTime()}_${lastRow.id}` : null,
  };
}
