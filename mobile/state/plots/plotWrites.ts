import { derivePlotFields, idSchema, plotInputSchema, type Plot } from '@dinfa/core';
import { z } from 'zod';
import { updateCachedQuery } from '../queries/queryClient';
import type { AppQueryKey } from '../queries/queryKeys';
import { removeItem, upsertItem } from '../writes/listUpdates';
import type { QueueEntry } from '../writes/QueueStorage';
import { ignoreNotFound, type WriteContext } from '../writes/writeContext';

const baseSchema = z.object({ entity: z.literal('plot'), entityId: idSchema });
export const plotWriteSchema = z.union([
  baseSchema.extend({ operation: z.enum(['create', 'update']), input: plotInputSchema }),
  baseSchema.extend({ operation: z.literal('delete') }),
]);
type PlotWrite = z.infer<typeof plotWriteSchema>;

/** `isPending` marks a plot whose latest change has not reached the server. */
export type ListedPlot = Plot & { isPending?: boolean };

export function createPlotsKey(scope: string): AppQueryKey {
  return [scope, 'plots'];
}

export async function sendPlotWrite(
  write: PlotWrite,
  { api, services, userId }: WriteContext,
): Promise<void> {
  const { entityId: id } = write;
  const updatePlots = (updateList: (plots: Plot[]) => Plot[]): Promise<void> =>
    updateCachedQuery(services.queryClient, createPlotsKey(userId), updateList);

  if (write.operation === 'delete') {
    await api.plots.deletePlot(id).catch(ignoreNotFound);
    return updatePlots((plots) => removeItem(plots, id));
  }
  const plot =
    write.operation === 'create'
      ? await api.plots.createPlot({ ...write.input, id })
      : await api.plots.updatePlot(id, write.input);
  return updatePlots((plots) => upsertItem(plots, plot));
}

/** Returns `plots` as they will be once the server has applied `entry`. */
export function applyPlotEntry(plots: ListedPlot[], entry: QueueEntry<PlotWrite>): ListedPlot[] {
  const { write, userId, createdAt } = entry;
  if (write.operation === 'delete') return removeItem(plots, write.entityId);
  return upsertItem(plots, {
    ...derivePlotFields(write.input),
    id: write.entityId,
    ownerId: userId,
    createdAt,
    updatedAt: createdAt,
    isPending: true,
  });
}
