import { expect, it } from 'vitest';
import { findCurrentPurchase } from '../../src';

it.each([
  [['failed', 'active'], 'active'],
  [['pending', 'refunded'], 'pending'],
  [[], undefined],
])('selects from the newest-first states %j the state %s', (states, expectedState) => {
  const purchases = states.map((state) => ({ productId: 'supporter_badge', state }));

  expect(findCurrentPurchase(purchases, 'supporter_badge')?.state).toBe(expectedState);
});
