import { MINUTE_MS, PENDING_PURCHASE_LIFETIME_MS } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { createComment, createPost, NEARBY_FEED } from '../community/requests';
import { it } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/http-client';
import { buyProduct, listStates, sendAttempt } from './requests';

describe('attempts', () => {
  it.for(['pending', 'failed'])('records the state %s', async (state, { server }) => {
    const buyer = await server.signIn();

    await sendAttempt(buyer, state);

    expect(await listStates(buyer)).toEqual([state]);
  });

  it('refuses the state active without a receipt', async ({ server }) => {
    expect((await sendAttempt(await server.signIn(), 'active')).status).toBe(400);
  });

  it('keeps only the latest attempt at a product', async ({ server }) => {
    const buyer = await server.signIn();
    await sendAttempt(buyer, 'failed');

    await sendAttempt(buyer, 'pending');

    expect(await listStates(buyer)).toEqual(['pending']);
  });

  it('replaces an attempt with the paid purchase', async ({ server }) => {
    const buyer = await server.signIn();
    await sendAttempt(buyer, 'pending');

    await buyProduct(buyer, 'supporter_badge');

    expect(await listStates(buyer)).toEqual(['active']);
  });

  it.for([
    [PENDING_PURCHASE_LIFETIME_MS - MINUTE_MS, 'pending'],
    [PENDING_PURCHASE_LIFETIME_MS + MINUTE_MS, 'failed'],
  ])('lists a pending attempt after %i ms as %s', async ([ageMs, expectedState], { server }) => {
    const buyer = await server.signIn();
    await sendAttempt(buyer, 'pending');
    server.clock.advanceTime(ageMs);

    await server.runScheduledJob('expire_pending_purchases');

    expect(await listStates(buyer)).toEqual([expectedState]);
  });
});

it('records concurrent copies of a receipt once', async ({ server }) => {
  const buyer = await server.signIn();

  const responses = await runConcurrently(10, () => buyProduct(buyer, 'supporter_badge'));

  expect(countStatuses(responses)).toEqual({ 201: 10 });
  expect(await listStates(buyer)).toEqual(['active']);
});

describe('supporter badge', () => {
  /** Returns whether a guest sees the badge on the profile, a post and a comment of `member`. */
  async function readBadges(server, member) {
    const post = await createPost(member);
    await createComment(member, post.id);
    const { body: profile } = await server.guest.get(`/users/${member.user.id}`);
    const { body: feed } = await server.guest.get(NEARBY_FEED);
    const { body: comments } = await server.guest.get(`/posts/${post.id}/comments`);
    return [profile, feed.items[0].author, comments.items[0].author].map(
      (author) => author.isSupporter,
    );
  }

  it('appears with an active purchase', async ({ server }) => {
    const buyer = await server.signIn();

    await buyProduct(buyer, 'supporter_badge');

    expect(await readBadges(server, buyer)).toEqual([true, true, true]);
  });

  it("does not appear with a pending purchase or another user's active one", async ({ server }) => {
    const buyer = await server.signIn();

    await sendAttempt(buyer, 'pending');
    await buyProduct(await server.signIn(), 'supporter_badge');

    expect(await readBadges(server, buyer)).toEqual([false, false, false]);
  });

  it('disappears after a refund', async ({ server }) => {
    const buyer = await server.signIn();
    await buyProduct(buyer, 'supporter_badge');

    await buyProduct(buyer, 'supporter_badge', { isRefunded: true });

    expect(await readBadges(server, buyer)).toEqual([false, false, false]);
  });
});
