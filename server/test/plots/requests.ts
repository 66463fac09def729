import { randomUUID } from 'node:crypto';
import type { Plot, PlotInput } from '@dinfa/core';
import { buildPlotInput } from '../../../core/test/builders';
import type { TestUser } from '../support/test-server';

export function buildNewPlot(overrides: Partial<PlotInput> = {}) {
  return { id: randomUUID(), ...buildPlotInput(overrides) };
}

export async function createPlot(owner: TestUser, overrides: Partial<PlotInput> = {}) {
  return (await owner.post('/plots', buildNewPlot(overrides))).body as Plot;
}
