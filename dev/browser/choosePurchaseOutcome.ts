import { purchaseSchema } from '@dinfa/core';
import type { FakeOutcome } from '../fakes/FakeBilling';

const stateSchema = purchaseSchema.shape.state;

export async function choosePurchaseOutcome(): Promise<FakeOutcome> {
  const answer = prompt(`Fake store. Enter one of: ${stateSchema.options.join(', ')}`, 'active');
  return stateSchema.safeParse(answer).data ?? 'cancelled';
}
