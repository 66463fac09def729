import { randomUUID } from 'node:crypto';
import { SQUARE_POINTS } from '../../../core/test/builders';
import type { TestUser } from '../support/test-server';

export function buildNewMeasurement(overrides = {}) {
  return { id: randomUUID(), tool: 'survey', inputs: {}, points: SQUARE_POINTS, ...overrides };
}

export async function createMeasurement(owner: TestUser, overrides = {}) {
  return (await owner.post('/measurements', buildNewMeasurement(overrides))).body;
}
