import { idSchema, plotShapeSchema } from '@dinfa/core';
import { useMemo } from 'react';
import { z } from 'zod';
import { useDraft, type Draft } from '../drafts/useDraft';
import { useServices } from '../ServicesProvider';
import { useEnqueueWrite } from '../writes/useWrites';
import type { ListedPlot } from './plotWrites';
import { usePlots } from './usePlots';

const plotDraftSchema = plotShapeSchema.extend({ name: z.string(), cropNote: z.string() });
type PlotDraftValue = z.infer<typeof plotDraftSchema>;

const EMPTY_DRAFT: PlotDraftValue = { kind: 'polygon', points: [], name: '', cropNote: '' };

export interface PlotDraft extends Draft<PlotDraftValue> {
  /** The plot that the draft edits, or undefined for a new plot. */
  plot: ListedPlot | undefined;
  /** True when the plot to edit is deleted, has not loaded or belongs to a signed-out user. */
  isPlotMissing: boolean;
  savePlot: () => Promise<void>;
  deletePlot: () => Promise<void>;
}

function toDraftValue({ kind, points, radiusM, name, cropNote }: ListedPlot): PlotDraftValue {
  return { kind, points, radiusM, name, cropNote: cropNote ?? '' };
}

/** `draftId` is the id of the plot to edit. Any other value, such as "new", names a new plot. */
export function usePlotDraft(draftId: string): PlotDraft {
  const { createId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const plot = usePlots().plots.find(({ id }) => id === draftId);
  const initialValue = useMemo(() => (plot ? toDraftValue(plot) : EMPTY_DRAFT), [plot]);
  const draft = useDraft(`plot-${draftId}`, plotDraftSchema, initialValue);

  const savePlot = async (): Promise<void> => {
    await enqueueWrite({
      entity: 'plot',
      operation: plot ? 'update' : 'create',
      entityId: plot?.id ?? createId(),
      input: draft.value,
    });
    draft.discardDraft();
  };
  const deletePlot = async (): Promise<void> => {
    await enqueueWrite({ entity: 'plot', operation: 'delete', entityId: draftId });
    draft.discardDraft();
  };

  const isPlotMissing = !plot && idSchema.safeParse(draftId).success;
  return { ...draft, plot, isPlotMissing, savePlot, deletePlot };
}
