import { randomUUID } from 'node:crypto';
import { derivePlotFields, type NewPlot, type Plot } from '@dinfa/core';
import { buildPlotInput } from '../../../../core/test/builders';
import type { PlotsApi } from '../../../api/plots';

export class FakePlots {
  readonly rows = new Map<string, Plot>();

  addPlot(ownerId: string, { id = randomUUID(), ...overrides }: Partial<NewPlot> = {}) {
    const now = new Date().toISOString();
    const fields = derivePlotFields(buildPlotInput(overrides));
    this.rows.set(id, { ...fields, id, ownerId, createdAt: now, updatedAt: now });
    return this.rows.get(id);
  }

  addPlots(ownerId: string, plotCount: number) {
    for (let number = 1; number <= plotCount; number++) {
      this.addPlot(ownerId, { name: `Plot ${number}` });
    }
  }

  listPlots(ownerId: string) {
    return [...this.rows.values()].filter((plot) => plot.ownerId === ownerId).reverse();
  }

  createApi(userId: string): PlotsApi {
    return {
      listPlots: async () => this.listPlots(userId),
      createPlot: async (plot) => this.rows.get(plot.id) ?? this.addPlot(userId, plot),
      updatePlot: async (id, input) => this.addPlot(userId, { ...input, id }),
      deletePlot: async (id) => void this.rows.delete(id),
    };
  }
}
